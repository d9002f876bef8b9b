const HOUSE_COLORS = ['#B5402F', '#E8B04A', '#F3EDE0', '#2F6F73', '#D9772F', '#8E2F2A', '#EBD9A8'];

function drawHouse(color: string, index: number): string {
  const height = 150 + ((index * 47) % 80);
  const windows = [22, 70].flatMap((x) =>
    [18, 66].map((y) => `<rect x="${x}" y="${y - height}" width="24" height="30" fill="#21394A"/>`),
  );
  return `<g transform="translate(${170 + index * 124} 540)">
    <path d="M0 0V${-height}l58 -62l58 62V0z" fill="${color}"/>
    <path d="M-4 ${4 - height}l62 -66l62 66" fill="none" stroke="#FFFFFF" stroke-width="8"/>
    <rect x="44" y="-44" width="28" height="44" fill="#21394A"/>${windows.join('')}</g>`;
}

export const HARBOUR_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#5C9CC9"/><stop offset="1" stop-color="#FBD9B0"/></linearGradient>
  <rect width="1200" height="560" fill="url(#sky)"/>
  <circle cx="960" cy="170" r="60" fill="#FFF3D6"/>
  <path d="M0 330L210 130L400 280L590 110L860 320L1040 230L1200 330V560H0z" fill="#7E9DB8"/>
  <path d="M147 190L210 130L286 190L235 178L200 205zM512 180L590 110L680 180L620 168L575 200z" fill="#FFFFFF"/>
  <path d="M0 420Q300 270 600 380T1200 380V560H0z" fill="#3E6570"/>
  <g id="houses">${HOUSE_COLORS.map(drawHouse).join('')}</g>
  <rect y="556" width="1200" height="244" fill="#1F5673"/>
  <use href="#houses" transform="translate(0 934) scale(1 -0.7)" opacity="0.22"/>
  <rect y="540" width="1200" height="18" fill="#2A2F36"/>
  <path d="M860 700h190l-34 40H890z" fill="#B5402F"/><path d="M950 690V560L880 690zM960 690V585l66 105z" fill="#FFFFFF"/>
</svg>`;
