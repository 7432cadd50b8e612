export const blankCanvas = (
  width: number,
  height: number,
  color: string = 'white',
): {canvas: HTMLCanvasElement; context: CanvasRenderingContext2D} => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('This browser cannot draw');
  }
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  return {canvas, context};
};

export const jpegBase64Of = (
  canvas: HTMLCanvasElement,
  quality: number = 0.8,
): string => canvas.toDataURL('image/jpeg', quality).split(',')[1];

export const loadImage = async (uri: string): Promise<HTMLImageElement> => {
  const image = Object.assign(new Image(), {src: uri});
  await image.decode();
  return image;
};
