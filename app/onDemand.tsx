import { type ComponentType, createElement, type ReactNode } from 'react';
import { useLoaded } from '@/hooks/useLoaded';

/** A screen whose code, libraries and data are first run when it is opened. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const loadScreen = async (): Promise<ComponentType<Props>> => (await load()).default;
  return function OnDemand(props: Props): ReactNode {
    const screen = useLoaded(loadScreen);
    return screen && createElement(screen, props);
  };
}
