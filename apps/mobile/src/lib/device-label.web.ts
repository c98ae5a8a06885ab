import { osName } from 'expo-device';

// In this order, since each browser also names the ones after it.
const browserMarks = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrom|CriOS/,
  Safari: /Safari/,
};

/** A browser has no model name, so it is listed by its own name and its system's. */
export function deviceLabel(): string {
  const [browser] = Object.entries(browserMarks).find(([, mark]) =>
    mark.test(navigator.userAgent),
  ) ?? ['Web'];
  return osName ? `${browser} · ${osName}` : browser;
}
