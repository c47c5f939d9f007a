const lightColors = {
  land: '#F1F2EC',
  urban: '#E6DACB',
  water: '#BFDAEA',
  river: '#A9CDE2',
  majorRoad: '#DDAE74',
  minorRoad: '#FFFFFF',
  grid: '#E0E3DB',
  label: '#555D59',
  majorLabel: '#333A37',
  labelHalo: '#F6F7F2',
};

const darkColors: typeof lightColors = {
  land: '#1B211F',
  urban: '#39403B',
  water: '#0E1C25',
  river: '#1D3848',
  majorRoad: '#62594A',
  minorRoad: '#434B47',
  grid: '#29302E',
  label: '#A3ABA8',
  majorLabel: '#CDD3D0',
  labelHalo: '#171C1A',
};

export const MAP_COLORS = { light: lightColors, dark: darkColors };
