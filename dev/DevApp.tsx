import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Mizwala } from '@/app/Mizwala';
import { DevPanel } from './DevPanel';
import { services } from './standIns';
import { browserUi } from './ui/browserUi';

export function DevApp(): ReactNode {
  return (
    <View style={{ flex: 1 }}>
      <DevPanel />
      <View role="main" style={{ flex: 1 }}>
        <Mizwala services={services} platformUi={browserUi} />
      </View>
    </View>
  );
}
