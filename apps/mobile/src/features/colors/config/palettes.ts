// prettier-ignore
export const CURATED_COLORS = [
  '#000000', '#5C6070', '#A9AEBB', '#FFFFFF', '#7A4A2B',
  '#E02D3C', '#F0436E', '#FF9EC0', '#FF7A2F', '#F2C29B',
  '#FFC82E', '#B5E04A', '#2FB457', '#12705A', '#1FC7C1',
  '#5BB8FF', '#2563EB', '#1E2F7A', '#7C3AED', '#C77DFF',
];

export const THEME_PALETTES = {
  Pastel: ['#FFB8C6', '#FFD3B0', '#FFF1A8', '#CDEFB4', '#B0EBDD', '#B5DCFF', '#CBC3FF', '#F0C4F4'],
  Neon: ['#FF2E88', '#FF6A00', '#FFE600', '#7CFF1F', '#00FFA3', '#00E5FF', '#4D6BFF', '#D42BFF'],
  Retro: ['#C8402F', '#E8823A', '#EDB940', '#F3E3BC', '#7FA66B', '#2E8C8A', '#2B4A6B', '#7B3F61'],
  Earthy: ['#3F2D22', '#7A5235', '#B5683C', '#D2A56D', '#E8D9BD', '#8A8B4E', '#4E6142', '#6E7F80'],
};
