const WIDTH = 1240;
const HEIGHT = 1754;

const LINES = [
  {y: 260, font: '40px serif', text: 'MARITIME OFFICE'},
  {y: 420, font: 'bold 50px serif', text: 'GMDSS GENERAL OPERATOR’S'},
  {y: 490, font: 'bold 50px serif', text: 'CERTIFICATE'},
  {y: 660, font: '46px sans-serif', text: 'No. GMDSS-4471'},
  {y: 840, font: '42px sans-serif', text: 'Name: PAWEL ZOLCINSKI'},
  {y: 930, font: '42px sans-serif', text: 'Date of birth: 14.05.1988'},
  {y: 1120, font: '42px sans-serif', text: 'Date of issue: 03.02.2022'},
  {y: 1210, font: '42px sans-serif', text: 'Valid until: 03.02.2027'},
  {y: 1540, font: '36px serif', text: 'SPECIMEN'},
];

export const drawSampleCertificate = (): HTMLCanvasElement => {
  const {canvas, pen} = blankCanvas(WIDTH, HEIGHT);
  pen.strokeStyle = '#35607F';
  pen.lineWidth = 8;
  pen.strokeRect(60, 60, WIDTH - 120, HEIGHT - 120);
  pen.fillStyle = '#1A1A1A';
  pen.textAlign = 'center';
  for (const {y, font, text} of LINES) {
    pen.font = font;
    pen.fillText(text, WIDTH / 2, y);
  }
  return canvas;
};

export const blankCanvas = (
  width: number,
  height: number,
): {canvas: HTMLCanvasElement; pen: CanvasRenderingContext2D} => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pen = canvas.getContext('2d');
  if (!pen) {
    throw new Error('This browser cannot draw');
  }
  pen.fillStyle = '#FBF8EF';
  pen.fillRect(0, 0, width, height);
  return {canvas, pen};
};

export const jpegBase64Of = (canvas: HTMLCanvasElement): string =>
  canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
