const parseChannels = (hexColor: string) => [...Buffer.from(hexColor.slice(1, 7), 'hex')];

export function blendColors(foreground: string, background: string, opacity: number) {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

function computeLuminance(hexColor: string) {
  const [red, green, blue] = parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of two `#RRGGBB` colours. */
export function computeContrastRatio(first: string, second: string) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
