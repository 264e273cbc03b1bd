import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web reports a `fontScale` of 1 on each resize. This listener precedes those of the components.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

/** Sets the `fontScale` that `useWindowDimensions` returns. It does not change the size of any text. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
