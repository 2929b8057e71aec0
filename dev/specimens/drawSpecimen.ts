import type { Specimen } from './specimens';

function drawField(x: number, y: number, label: string, value: string): string {
  return `<text x="${x}" y="${y}" font-size="18" fill="#5B6B82">${label}</text>
    <text x="${x}" y="${y + 34}" font-size="29" font-weight="bold" fill="#16233A">${value}</text>`;
}

function formatDate(date: string): string {
  return date.split('-').reverse().join('.');
}

/** Returns the document's data page as SVG, 1000 by 704. */
export function drawSpecimen({ fields, mrz }: Specimen): string {
  const mrzLines = mrz.replaceAll('<', '&lt;').split('\n');
  const mrzElements = mrzLines.map(
    (line, index) => `<text x="500" y="${654 - 22 * mrzLines.length + 44 * index}" text-anchor="middle"
      font-family="monospace" font-size="35" fill="#16233A">${line}</text>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 704" font-family="sans-serif">
    <rect width="1000" height="704" fill="#E6EEF6"/>
    <circle cx="860" cy="330" r="170" fill="none" stroke="#D5E2EF" stroke-width="36"/>
    <rect width="1000" height="92" fill="#263F69"/>
    <text x="40" y="60" font-size="36" font-weight="bold" fill="#FFFFFF">${fields.type === 'passport' ? 'PASSPORT' : 'IDENTITY CARD'}</text>
    <text x="960" y="60" text-anchor="end" font-size="36" font-weight="bold" fill="#E9B949">SPECIMEN</text>
    <rect x="40" y="132" width="270" height="360" rx="14" fill="#C3D1E1"/>
    <circle cx="175" cy="275" r="72" fill="#8A9DB6"/>
    <path d="M60 492a115 125 0 0 1 230 0z" fill="#8A9DB6"/>
    ${drawField(350, 152, 'Surname', fields.surname)}
    ${drawField(690, 152, 'Number', fields.number)}
    ${drawField(350, 250, 'Given names', fields.givenNames)}
    ${drawField(350, 348, 'Nationality', fields.nationality)}
    ${drawField(690, 348, 'Sex', fields.sex)}
    ${drawField(350, 446, 'Date of birth', formatDate(fields.birthDate))}
    ${drawField(690, 446, 'Date of expiry', formatDate(fields.expiryDate))}
    <rect y="532" width="1000" height="172" fill="${mrz ? '#FAFCFE' : '#4A4238'}"/>
    ${mrzElements.join('')}
  </svg>`;
}
