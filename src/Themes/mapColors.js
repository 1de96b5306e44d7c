import { useColorMode } from './theme';

const MAP_COLORS = {
  light: {
    land: '#EEF0E6',
    foreignLand: '#E3E5DD',
    water: '#BFDAE8',
    river: '#9CC5DC',
    grid: '#DFE3D6',
    countyLine: '#CDD3C3',
    stateLine: '#98A594',
    halo: '#F8F9F3',
    readoutFill: '#EEF0E6CC',
    markerRing: '#FFFFFF',
    position: '#1A73E8',
    accuracyFill: '#1A73E829',
    boundary: '#2B8A62',
    highlight: '#14201B',
  },
  dark: {
    land: '#232F29',
    foreignLand: '#1B2420',
    water: '#0C1B26',
    river: '#27506B',
    grid: '#2C3A33',
    countyLine: '#3B4C43',
    stateLine: '#5F7268',
    halo: '#1B2420',
    readoutFill: '#232F29CC',
    markerRing: '#0E1512',
    position: '#5CA5FF',
    accuracyFill: '#5CA5FF33',
    boundary: '#5FC497',
    highlight: '#FFFFFF',
  },
};

export const useMapColors = () => MAP_COLORS[useColorMode()];

/** The colors that a layer can have. Each shows on both the light and the dark map. */
export const LAYER_COLORS = [
  { value: '#C8611A', label: 'Orange' },
  { value: '#3F8DD3', label: 'Blue' },
  { value: '#9466D6', label: 'Purple' },
  { value: '#12969E', label: 'Teal' },
  { value: '#D6569B', label: 'Pink' },
  { value: '#B08A00', label: 'Gold' },
  { value: '#DB4437', label: 'Red' },
  { value: '#4C9A3F', label: 'Green' },
  { value: '#9A7350', label: 'Brown' },
  { value: '#7D8B84', label: 'Gray' },
];
