const CARD_SIZE = { width: 1275, height: 825 };
const PICTURE_MARGIN = 100;
const TEXT_MARGIN = 100;

/** Fictional people. The phone numbers are in ranges that are reserved for fiction. */
export const SAMPLE_CARDS = {
  German: {
    accent: '#0F4C5C',
    company: ['Hotel Möwenkai', 'Ihr Zuhause am Wasser'],
    person: ['Dr. Maren Löwenstein', 'Leiterin Einkauf'],
    details: [
      'Kaistraße 14, 20457 Hamburg',
      'Tel. 040 66969-410   Fax 040 66969-419',
      'Mobil 0171 3920014',
      'loewenstein@moewenkai.example',
    ],
  },
  British: {
    accent: '#7A2E3B',
    company: ['Thistlewick Tea Rooms Ltd', 'Serving Yorkshire since 1987'],
    person: ['Owen Fairbrother', 'Operations Manager'],
    details: [
      '12 Kettle Street, Leeds LS1 9ZZ',
      'Office 0113 496 0140',
      'Mobile 07700 900140',
      'owen@thistlewick.example',
    ],
  },
};

/** Draws a card and returns the picture as a data URL. */
export function drawCard({ accent, company, person, details }) {
  const { width, height } = CARD_SIZE;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width + 2 * PICTURE_MARGIN,
    height: height + 2 * PICTURE_MARGIN,
  });
  const context = canvas.getContext('2d');
  const drawText = (text, top, font, color) =>
    Object.assign(context, { font, fillStyle: color }).fillText(text, TEXT_MARGIN, top);
  context.translate(PICTURE_MARGIN, PICTURE_MARGIN);
  context.fillStyle = '#FBF9F4';
  context.roundRect(0, 0, width, height, 28);
  context.fill();
  drawText(company[0], 140, '64px Inter_700Bold', accent);
  drawText(company[1], 200, '36px Inter_400Regular', accent);
  drawText(person[0], 370, '60px Inter_600SemiBold', '#1B1B1B');
  drawText(person[1], 432, '42px Inter_400Regular', '#444444');
  details.forEach((line, index) => drawText(line, 570 + index * 58, '40px Inter_400Regular', '#1B1B1B'));
  return canvas.toDataURL();
}
