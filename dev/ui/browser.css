[role='button'],
[role='radio'],
[role='tab'] {
  user-select: none;
}

input[role='switch'] {
  appearance: none;
  position: relative;
  flex: none;
  width: 51px;
  height: 44px;
  margin: 0;
  cursor: pointer;
}

input[role='switch']::before {
  content: '';
  position: absolute;
  inset: 6px 0 7px;
  border-radius: 16px;
  background: var(--track-color);
}

input[role='switch']::after {
  content: '';
  position: absolute;
  top: 8px;
  inset-inline-start: 2px;
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: white;
  box-shadow: 0 1px 3px #0006;
}

input[role='switch']:checked::after {
  inset-inline-start: 22px;
}
