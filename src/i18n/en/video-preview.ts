export const videoPreview = {
  label: 'Video preview',
  unavailable: {
    title: "Can't show this video",
    description: "This video can't be shown here. You can still tune it and export it.",
  },
};
