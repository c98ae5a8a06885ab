import { TextDecoder } from 'node:util';
import { expect, jest, test } from '@jest/globals';
import { Circle, Line, Path } from '@shopify/react-native-skia';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Trace } from './Trace';

// Paths are made by Skia's WebAssembly build. Nothing is painted.
jest.mock('@shopify/react-native-skia', () => {
  const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web');
  return {
    get Skia() {
      return JsiSkApi(globalThis.CanvasKit);
    },
    ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types'),
    vec: (x, y) => ({ x, y }),
    rect: (x, y, width, height) => ({ x, y, width, height }),
    ...Object.fromEntries(
      ['Canvas', 'Group', 'Path', 'Line', 'Circle', 'DashPathEffect'].map((name) => [name, name]),
    ),
  };
});

test('leaves a gap open, dots a lone reading and rules the limit', async () => {
  // Expo's decoder knows only UTF-8.
  globalThis.TextDecoder = TextDecoder;
  await jest.requireActual('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const spots = [0.5, 0.25, null, 0.5].map((y, index) => ({ x: index / 3, y }));
  render(<Trace color="black" series={{ spots, lowest: 0, highest: 1, limitY: 0.75 }} />);
  fireEvent(screen.UNSAFE_getByType('Canvas'), 'layout', {
    nativeEvent: { layout: { width: 306, height: 100 } },
  });

  const line = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.style === 'stroke');
  expect(line.props.path.toSVGString()).toMatch(/^M[\d.]+ 50L[\d.]+ 75M[\d.]+ 50/);
  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    cx: expect.closeTo(303, 0),
    cy: 50,
  });
  const limit = screen.UNSAFE_getAllByType(Line).at(-1);
  expect(limit.props).toMatchObject({ p1: { x: 0, y: 25 }, p2: { x: 306, y: 25 } });
});
