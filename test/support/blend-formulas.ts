// Written from W3C Compositing and Blending Level 1 and the published Photoshop formulas,
// independently of the shaders. `b` is the backdrop and `s` the source, from 0 to 1.

const applyColorBurn = (b, s) => (b === 1 ? 1 : s === 0 ? 0 : 1 - Math.min(1, (1 - b) / s));
const applyColorDodge = (b, s) => (b === 0 ? 0 : s === 1 ? 1 : Math.min(1, b / (1 - s)));
const applyHardLight = (b, s) => (s <= 0.5 ? 2 * b * s : b + (2 * s - 1) - b * (2 * s - 1));

const SEPARABLE_FORMULAS = {
  normal: (b, s) => s,
  darken: Math.min,
  multiply: (b, s) => b * s,
  colorBurn: applyColorBurn,
  linearBurn: (b, s) => Math.max(0, b + s - 1),
  lighten: Math.max,
  screen: (b, s) => 1 - (1 - b) * (1 - s),
  colorDodge: applyColorDodge,
  add: (b, s) => Math.min(1, b + s),
  overlay: (b, s) => applyHardLight(s, b),
  softLight: (b, s) =>
    s < 0.5 ? 2 * b * s + b * b * (1 - 2 * s) : 2 * b * (1 - s) + Math.sqrt(b) * (2 * s - 1),
  hardLight: applyHardLight,
  vividLight: (b, s) => (s < 0.5 ? applyColorBurn(b, 2 * s) : applyColorDodge(b, 2 * s - 1)),
  linearLight: (b, s) => Math.min(1, Math.max(0, b + 2 * s - 1)),
  pinLight: (b, s) => (s < 0.5 ? Math.min(b, 2 * s) : Math.max(b, 2 * s - 1)),
  hardMix: (b, s) => (Math.round(255 * (b + s)) >= 255 ? 1 : 0),
  difference: (b, s) => Math.abs(b - s),
  exclusion: (b, s) => b + s - 2 * b * s,
  subtract: (b, s) => Math.max(0, b - s),
  divide: (b, s) => (b === 0 ? 0 : Math.min(1, b / s)),
};

const getLuminosity = ([red, green, blue]) => 0.3 * red + 0.59 * green + 0.11 * blue;
const getSaturation = (color) => Math.max(...color) - Math.min(...color);

function setLuminosity(color, luminosity) {
  const shifted = color.map((channel) => channel + luminosity - getLuminosity(color));
  const low = Math.min(...shifted);
  const high = Math.max(...shifted);
  const factor =
    low < 0
      ? luminosity / (luminosity - low)
      : high > 1
        ? (1 - luminosity) / (high - luminosity)
        : 1;
  return shifted.map((channel) => luminosity + (channel - luminosity) * factor);
}

function setSaturation(color, saturation) {
  const range = getSaturation(color);
  return color.map((channel) =>
    range > 0 ? ((channel - Math.min(...color)) * saturation) / range : 0,
  );
}

const NON_SEPARABLE_FORMULAS = {
  darkerColor: (b, s) => (getLuminosity(s) < getLuminosity(b) ? s : b),
  lighterColor: (b, s) => (getLuminosity(s) > getLuminosity(b) ? s : b),
  hue: (b, s) => setLuminosity(setSaturation(s, getSaturation(b)), getLuminosity(b)),
  saturation: (b, s) => setLuminosity(setSaturation(b, getSaturation(s)), getLuminosity(b)),
  color: (b, s) => setLuminosity(s, getLuminosity(b)),
  luminosity: (b, s) => setLuminosity(b, getLuminosity(s)),
};

/** Returns `source` composited over `backdrop` as premultiplied RGBA from 0 to 255. */
export function computeExpectedBlend(mode, backdrop, source) {
  const [b, s] = [backdrop.slice(0, 3), source.slice(0, 3)];
  const [backdropAlpha, sourceAlpha] = [backdrop[3], source[3]];
  const blended =
    NON_SEPARABLE_FORMULAS[mode]?.(b, s) ??
    b.map((channel, index) => SEPARABLE_FORMULAS[mode](channel, s[index]));
  const color = blended.map(
    (channel, index) =>
      sourceAlpha * ((1 - backdropAlpha) * s[index] + backdropAlpha * channel) +
      (1 - sourceAlpha) * backdropAlpha * b[index],
  );
  return [...color, sourceAlpha + backdropAlpha * (1 - sourceAlpha)].map((value) => value * 255);
}
