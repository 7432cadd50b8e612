import type {Day} from '../../logbook/days';
import type {DocumentFields} from '../../logbook/documents/edits';
import {fold} from '../../logbook/text';
import {blankCanvas} from '../browser/canvas';

const WIDTH = 1240;
const HEIGHT = 1754;

export type Printed = Omit<DocumentFields, 'category' | 'notes'>;

export const SAMPLE_CERTIFICATE: Printed = {
  title: 'GMDSS General Operator’s Certificate',
  number: 'GMDSS-4471',
  holderName: 'Paweł Żółciński',
  issuer: 'Office of Electronic Communications',
  issueDate: '2022-02-03',
  expiryDate: '2027-02-03',
};

const printedDay = (day: Day): string => day.split('-').reverse().join('.');

/** An invented page with these values, in a colour of its own. */
export const drawCertificate = ({
  title,
  number,
  holderName,
  issuer,
  issueDate,
  expiryDate,
}: Printed): HTMLCanvasElement => {
  const hue =
    [...title].reduce((sum, letter) => sum + 7 * letter.charCodeAt(0), 0) % 360;
  const {canvas, context} = blankCanvas(WIDTH, HEIGHT, `hsl(${hue} 45% 94%)`);
  const color = `hsl(${hue} 45% 35%)`;
  context.strokeStyle = color;
  context.lineWidth = [24, 60, 100][hue % 3];
  context.strokeRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = color;
  context.arc([280, 620, 960][title.length % 3], 1420, 110, 0, 2 * Math.PI);
  context.fill();

  const lines: [y: number, font: string, text?: string][] = [
    [260, '40px serif', fold(issuer).toUpperCase()],
    [440, 'bold 50px serif', title.toUpperCase()],
    [620, '46px sans-serif', number && `No. ${number}`],
    [800, '42px sans-serif', `Name: ${fold(holderName).toUpperCase()}`],
    [
      1000,
      '42px sans-serif',
      issueDate && `Date of issue: ${printedDay(issueDate)}`,
    ],
    [
      1090,
      '42px sans-serif',
      expiryDate && `Valid until: ${printedDay(expiryDate)}`,
    ],
    [1620, '36px serif', 'SPECIMEN'],
  ];
  context.fillStyle = '#1A1A1A';
  context.textAlign = 'center';
  for (const [y, font, text = ''] of lines) {
    context.font = font;
    context.fillText(text, WIDTH / 2, y, WIDTH - 160);
  }
  return canvas;
};

/** A drawn portrait, for the sample profile. */
export const drawPortrait = (): HTMLCanvasElement => {
  const {canvas, context} = blankCanvas(360, 480, '#DCE4EE');
  const shapes: [color: string, y: number, width: number, height: number][] = [
    ['#24466E', 500, 170, 170],
    ['#4A3728', 175, 88, 96],
    ['#E3B999', 215, 80, 100],
  ];
  for (const [color, y, width, height] of shapes) {
    context.beginPath();
    context.ellipse(180, y, width, height, 0, 0, 2 * Math.PI);
    context.fillStyle = color;
    context.fill();
  }
  return canvas;
};
