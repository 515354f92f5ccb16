export const graph = {
  label: 'Pitch graph',
};
