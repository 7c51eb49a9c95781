// Generated from art/ by `npm run generate:sprites`. Do not edit.

export type IconName =
  | 'acorn'
  | 'back'
  | 'bell'
  | 'book'
  | 'calendar'
  | 'chart'
  | 'check'
  | 'clock'
  | 'close'
  | 'copy'
  | 'document'
  | 'down'
  | 'download'
  | 'edit'
  | 'eye'
  | 'eyeOff'
  | 'forward'
  | 'gear'
  | 'globe'
  | 'info'
  | 'key'
  | 'list'
  | 'lock'
  | 'moon'
  | 'more'
  | 'offline'
  | 'pin'
  | 'plus'
  | 'repeat'
  | 'search'
  | 'shield'
  | 'signOut'
  | 'star'
  | 'sync'
  | 'target'
  | 'trash'
  | 'up'
  | 'user'
  | 'warning';

/** SVG path data for the view box "0 0 12 12". */
export const iconPaths: Record<IconName, string> = {
  acorn: 'M6 0h2v1h-2zM5 1h2v1h-2zM3 2h6v1h-6zM1 3h10v1h-10zM1 4h10v1h-10zM2 6h8v1h-8zM2 7h8v1h-8zM2 8h8v1h-8zM3 9h6v1h-6zM4 10h4v1h-4zM5 11h2v1h-2z',
  back: 'M7 1h2v1h-2zM6 2h3v1h-3zM5 3h3v1h-3zM4 4h3v1h-3zM3 5h3v1h-3zM3 6h3v1h-3zM4 7h3v1h-3zM5 8h3v1h-3zM6 9h3v1h-3zM7 10h2v1h-2z',
  bell: 'M5 0h2v1h-2zM4 1h4v1h-4zM3 2h6v1h-6zM2 3h8v1h-8zM2 4h8v1h-8zM2 5h8v1h-8zM2 6h8v1h-8zM1 7h10v1h-10zM0 8h12v1h-12zM4 10h4v1h-4zM5 11h2v1h-2z',
  book: 'M1 1h4v1h-4zM7 1h4v1h-4zM0 2h1v1h-1zM5 2h2v1h-2zM11 2h1v1h-1zM0 3h1v1h-1zM2 3h2v1h-2zM5 3h2v1h-2zM8 3h2v1h-2zM11 3h1v1h-1zM0 4h1v1h-1zM5 4h2v1h-2zM11 4h1v1h-1zM0 5h1v1h-1zM2 5h2v1h-2zM5 5h2v1h-2zM8 5h2v1h-2zM11 5h1v1h-1zM0 6h1v1h-1zM5 6h2v1h-2zM11 6h1v1h-1zM0 7h1v1h-1zM5 7h2v1h-2zM11 7h1v1h-1zM0 8h1v1h-1zM5 8h2v1h-2zM11 8h1v1h-1zM0 9h12v1h-12zM5 10h2v1h-2z',
  calendar: 'M2 0h2v1h-2zM8 0h2v1h-2zM0 1h12v1h-12zM0 2h12v1h-12zM0 3h12v1h-12zM0 4h1v1h-1zM11 4h1v1h-1zM0 5h1v1h-1zM2 5h2v1h-2zM5 5h2v1h-2zM8 5h2v1h-2zM11 5h1v1h-1zM0 6h1v1h-1zM2 6h2v1h-2zM5 6h2v1h-2zM8 6h2v1h-2zM11 6h1v1h-1zM0 7h1v1h-1zM11 7h1v1h-1zM0 8h1v1h-1zM2 8h2v1h-2zM5 8h2v1h-2zM11 8h1v1h-1zM0 9h1v1h-1zM2 9h2v1h-2zM5 9h2v1h-2zM11 9h1v1h-1zM0 10h1v1h-1zM11 10h1v1h-1zM0 11h12v1h-12z',
  chart: 'M8 1h3v1h-3zM8 2h3v1h-3zM8 3h3v1h-3zM4 4h3v1h-3zM8 4h3v1h-3zM4 5h3v1h-3zM8 5h3v1h-3zM4 6h3v1h-3zM8 6h3v1h-3zM0 7h3v1h-3zM4 7h3v1h-3zM8 7h3v1h-3zM0 8h3v1h-3zM4 8h3v1h-3zM8 8h3v1h-3zM0 9h3v1h-3zM4 9h3v1h-3zM8 9h3v1h-3zM0 11h11v1h-11z',
  check: 'M10 2h2v1h-2zM9 3h3v1h-3zM8 4h3v1h-3zM0 5h2v1h-2zM7 5h3v1h-3zM0 6h3v1h-3zM6 6h3v1h-3zM1 7h3v1h-3zM5 7h3v1h-3zM2 8h5v1h-5zM3 9h3v1h-3zM4 10h1v1h-1z',
  clock: 'M3 0h6v1h-6zM2 1h8v1h-8zM1 2h2v1h-2zM9 2h2v1h-2zM0 3h2v1h-2zM5 3h2v1h-2zM10 3h2v1h-2zM0 4h2v1h-2zM5 4h2v1h-2zM10 4h2v1h-2zM0 5h2v1h-2zM5 5h2v1h-2zM10 5h2v1h-2zM0 6h2v1h-2zM5 6h4v1h-4zM10 6h2v1h-2zM0 7h2v1h-2zM5 7h4v1h-4zM10 7h2v1h-2zM0 8h2v1h-2zM10 8h2v1h-2zM1 9h2v1h-2zM9 9h2v1h-2zM2 10h8v1h-8zM3 11h6v1h-6z',
  close: 'M1 1h2v1h-2zM9 1h2v1h-2zM1 2h3v1h-3zM8 2h3v1h-3zM2 3h3v1h-3zM7 3h3v1h-3zM3 4h6v1h-6zM4 5h4v1h-4zM4 6h4v1h-4zM3 7h6v1h-6zM2 8h3v1h-3zM7 8h3v1h-3zM1 9h3v1h-3zM8 9h3v1h-3zM1 10h2v1h-2zM9 10h2v1h-2z',
  copy: 'M0 0h8v1h-8zM0 1h8v1h-8zM0 2h2v1h-2zM0 3h2v1h-2zM3 3h9v1h-9zM0 4h2v1h-2zM3 4h9v1h-9zM0 5h2v1h-2zM3 5h2v1h-2zM10 5h2v1h-2zM0 6h2v1h-2zM3 6h2v1h-2zM10 6h2v1h-2zM0 7h2v1h-2zM3 7h2v1h-2zM10 7h2v1h-2zM3 8h2v1h-2zM10 8h2v1h-2zM3 9h2v1h-2zM10 9h2v1h-2zM3 10h9v1h-9zM3 11h9v1h-9z',
  document: 'M1 0h6v1h-6zM1 1h6v1h-6zM8 1h1v1h-1zM1 2h6v1h-6zM8 2h2v1h-2zM1 3h6v1h-6zM8 3h3v1h-3zM1 4h6v1h-6zM1 5h10v1h-10zM1 6h2v1h-2zM9 6h2v1h-2zM1 7h10v1h-10zM1 8h2v1h-2zM9 8h2v1h-2zM1 9h10v1h-10zM1 10h10v1h-10zM1 11h10v1h-10z',
  down: 'M1 3h2v1h-2zM9 3h2v1h-2zM1 4h3v1h-3zM8 4h3v1h-3zM2 5h3v1h-3zM7 5h3v1h-3zM3 6h6v1h-6zM4 7h4v1h-4zM5 8h2v1h-2z',
  download: 'M5 0h2v1h-2zM5 1h2v1h-2zM5 2h2v1h-2zM5 3h2v1h-2zM2 4h8v1h-8zM3 5h6v1h-6zM4 6h4v1h-4zM5 7h2v1h-2zM0 8h2v1h-2zM10 8h2v1h-2zM0 9h2v1h-2zM10 9h2v1h-2zM0 10h12v1h-12zM0 11h12v1h-12z',
  edit: 'M8 0h2v1h-2zM8 1h3v1h-3zM6 2h1v1h-1zM9 2h3v1h-3zM5 3h3v1h-3zM10 3h2v1h-2zM4 4h5v1h-5zM3 5h7v1h-7zM2 6h7v1h-7zM1 7h7v1h-7zM0 8h1v1h-1zM3 8h4v1h-4zM0 9h1v1h-1zM4 9h2v1h-2zM0 10h2v1h-2zM4 10h1v1h-1zM0 11h4v1h-4z',
  eye: 'M3 2h6v1h-6zM1 3h3v1h-3zM8 3h3v1h-3zM0 4h2v1h-2zM5 4h2v1h-2zM10 4h2v1h-2zM0 5h1v1h-1zM4 5h4v1h-4zM11 5h1v1h-1zM0 6h1v1h-1zM4 6h4v1h-4zM11 6h1v1h-1zM0 7h2v1h-2zM5 7h2v1h-2zM10 7h2v1h-2zM1 8h3v1h-3zM8 8h3v1h-3zM3 9h6v1h-6z',
  eyeOff: 'M1 1h2v1h-2zM2 2h2v1h-2zM5 2h4v1h-4zM1 3h1v1h-1zM3 3h2v1h-2zM8 3h3v1h-3zM0 4h2v1h-2zM4 4h2v1h-2zM10 4h2v1h-2zM0 5h1v1h-1zM5 5h2v1h-2zM11 5h1v1h-1zM0 6h1v1h-1zM6 6h2v1h-2zM11 6h1v1h-1zM0 7h2v1h-2zM7 7h2v1h-2zM10 7h2v1h-2zM1 8h3v1h-3zM8 8h2v1h-2zM3 9h5v1h-5zM9 9h2v1h-2zM10 10h1v1h-1z',
  forward: 'M3 1h2v1h-2zM3 2h3v1h-3zM4 3h3v1h-3zM5 4h3v1h-3zM6 5h3v1h-3zM6 6h3v1h-3zM5 7h3v1h-3zM4 8h3v1h-3zM3 9h3v1h-3zM3 10h2v1h-2z',
  gear: 'M5 0h2v1h-2zM1 1h2v1h-2zM4 1h4v1h-4zM9 1h2v1h-2zM1 2h10v1h-10zM2 3h3v1h-3zM7 3h3v1h-3zM1 4h3v1h-3zM8 4h3v1h-3zM0 5h3v1h-3zM9 5h3v1h-3zM0 6h3v1h-3zM9 6h3v1h-3zM1 7h3v1h-3zM8 7h3v1h-3zM2 8h3v1h-3zM7 8h3v1h-3zM1 9h10v1h-10zM1 10h2v1h-2zM4 10h4v1h-4zM9 10h2v1h-2zM5 11h2v1h-2z',
  globe: 'M3 0h6v1h-6zM2 1h1v1h-1zM4 1h1v1h-1zM7 1h1v1h-1zM9 1h1v1h-1zM1 2h1v1h-1zM3 2h1v1h-1zM8 2h1v1h-1zM10 2h1v1h-1zM0 3h12v1h-12zM0 4h1v1h-1zM3 4h1v1h-1zM8 4h1v1h-1zM11 4h1v1h-1zM0 5h1v1h-1zM3 5h1v1h-1zM8 5h1v1h-1zM11 5h1v1h-1zM0 6h1v1h-1zM3 6h1v1h-1zM8 6h1v1h-1zM11 6h1v1h-1zM0 7h1v1h-1zM3 7h1v1h-1zM8 7h1v1h-1zM11 7h1v1h-1zM0 8h12v1h-12zM1 9h1v1h-1zM3 9h1v1h-1zM8 9h1v1h-1zM10 9h1v1h-1zM2 10h1v1h-1zM4 10h1v1h-1zM7 10h1v1h-1zM9 10h1v1h-1zM3 11h6v1h-6z',
  info: 'M3 0h6v1h-6zM2 1h8v1h-8zM1 2h4v1h-4zM7 2h4v1h-4zM0 3h5v1h-5zM7 3h5v1h-5zM0 4h12v1h-12zM0 5h4v1h-4zM7 5h5v1h-5zM0 6h5v1h-5zM7 6h5v1h-5zM0 7h5v1h-5zM7 7h5v1h-5zM0 8h5v1h-5zM7 8h5v1h-5zM1 9h3v1h-3zM8 9h3v1h-3zM2 10h8v1h-8zM3 11h6v1h-6z',
  key: 'M1 2h4v1h-4zM0 3h6v1h-6zM0 4h2v1h-2zM4 4h2v1h-2zM0 5h2v1h-2zM4 5h8v1h-8zM0 6h2v1h-2zM4 6h8v1h-8zM0 7h6v1h-6zM8 7h1v1h-1zM10 7h2v1h-2zM1 8h4v1h-4zM8 8h1v1h-1zM10 8h2v1h-2z',
  list: 'M0 1h2v1h-2zM3 1h9v1h-9zM0 2h2v1h-2zM3 2h9v1h-9zM0 5h2v1h-2zM3 5h9v1h-9zM0 6h2v1h-2zM3 6h9v1h-9zM0 9h2v1h-2zM3 9h9v1h-9zM0 10h2v1h-2zM3 10h9v1h-9z',
  lock: 'M4 0h4v1h-4zM3 1h6v1h-6zM2 2h3v1h-3zM7 2h3v1h-3zM2 3h2v1h-2zM8 3h2v1h-2zM2 4h2v1h-2zM8 4h2v1h-2zM1 5h10v1h-10zM1 6h10v1h-10zM1 7h4v1h-4zM7 7h4v1h-4zM1 8h4v1h-4zM7 8h4v1h-4zM1 9h4v1h-4zM7 9h4v1h-4zM1 10h10v1h-10zM1 11h10v1h-10z',
  moon: 'M3 0h3v1h-3zM2 1h3v1h-3zM1 2h3v1h-3zM0 3h4v1h-4zM0 4h4v1h-4zM0 5h4v1h-4zM0 6h5v1h-5zM11 6h1v1h-1zM0 7h6v1h-6zM10 7h2v1h-2zM0 8h12v1h-12zM1 9h10v1h-10zM2 10h8v1h-8zM3 11h6v1h-6z',
  more: 'M5 1h2v1h-2zM5 2h2v1h-2zM5 5h2v1h-2zM5 6h2v1h-2zM5 9h2v1h-2zM5 10h2v1h-2z',
  offline: 'M0 0h2v1h-2zM1 1h2v1h-2zM4 1h4v1h-4zM2 2h2v1h-2zM5 2h4v1h-4zM3 3h2v1h-2zM6 3h4v1h-4zM1 4h2v1h-2zM4 4h2v1h-2zM7 4h4v1h-4zM0 5h4v1h-4zM5 5h2v1h-2zM8 5h4v1h-4zM0 6h5v1h-5zM6 6h2v1h-2zM9 6h3v1h-3zM0 7h6v1h-6zM7 7h2v1h-2zM10 7h2v1h-2zM1 8h6v1h-6zM8 8h2v1h-2zM9 9h2v1h-2zM10 10h2v1h-2z',
  pin: 'M4 0h4v1h-4zM3 1h6v1h-6zM2 2h3v1h-3zM7 2h3v1h-3zM2 3h2v1h-2zM8 3h2v1h-2zM2 4h2v1h-2zM8 4h2v1h-2zM2 5h3v1h-3zM7 5h3v1h-3zM3 6h6v1h-6zM3 7h6v1h-6zM4 8h4v1h-4zM5 9h2v1h-2zM3 11h6v1h-6z',
  plus: 'M5 1h2v1h-2zM5 2h2v1h-2zM5 3h2v1h-2zM5 4h2v1h-2zM1 5h10v1h-10zM1 6h10v1h-10zM5 7h2v1h-2zM5 8h2v1h-2zM5 9h2v1h-2zM5 10h2v1h-2z',
  repeat: 'M8 0h1v1h-1zM8 1h2v1h-2zM2 2h9v1h-9zM1 3h10v1h-10zM1 4h2v1h-2zM8 4h2v1h-2zM1 5h2v1h-2zM8 5h1v1h-1zM3 6h1v1h-1zM9 6h2v1h-2zM2 7h2v1h-2zM9 7h2v1h-2zM1 8h10v1h-10zM1 9h9v1h-9zM2 10h2v1h-2zM3 11h1v1h-1z',
  search: 'M2 0h5v1h-5zM1 1h7v1h-7zM0 2h3v1h-3zM6 2h3v1h-3zM0 3h2v1h-2zM7 3h2v1h-2zM0 4h2v1h-2zM7 4h2v1h-2zM0 5h2v1h-2zM7 5h2v1h-2zM0 6h3v1h-3zM6 6h3v1h-3zM1 7h8v1h-8zM2 8h8v1h-8zM8 9h3v1h-3zM9 10h3v1h-3zM10 11h2v1h-2z',
  shield: 'M4 0h4v1h-4zM1 1h10v1h-10zM1 2h10v1h-10zM1 3h7v1h-7zM9 3h2v1h-2zM1 4h6v1h-6zM9 4h2v1h-2zM1 5h2v1h-2zM4 5h2v1h-2zM8 5h3v1h-3zM1 6h2v1h-2zM7 6h4v1h-4zM1 7h3v1h-3zM6 7h5v1h-5zM2 8h8v1h-8zM3 9h6v1h-6zM4 10h4v1h-4zM5 11h2v1h-2z',
  signOut: 'M0 0h6v1h-6zM0 1h6v1h-6zM0 2h2v1h-2zM8 2h1v1h-1zM0 3h2v1h-2zM8 3h2v1h-2zM0 4h2v1h-2zM8 4h3v1h-3zM0 5h2v1h-2zM4 5h8v1h-8zM0 6h2v1h-2zM4 6h8v1h-8zM0 7h2v1h-2zM8 7h3v1h-3zM0 8h2v1h-2zM8 8h2v1h-2zM0 9h2v1h-2zM8 9h1v1h-1zM0 10h6v1h-6zM0 11h6v1h-6z',
  star: 'M5 0h2v1h-2zM5 1h2v1h-2zM4 2h4v1h-4zM4 3h4v1h-4zM0 4h12v1h-12zM1 5h10v1h-10zM2 6h8v1h-8zM3 7h6v1h-6zM2 8h8v1h-8zM2 9h8v1h-8zM1 10h3v1h-3zM8 10h3v1h-3zM1 11h2v1h-2zM9 11h2v1h-2z',
  sync: 'M3 0h5v1h-5zM11 0h1v1h-1zM2 1h7v1h-7zM10 1h2v1h-2zM1 2h3v1h-3zM8 2h4v1h-4zM1 3h2v1h-2zM8 3h4v1h-4zM1 4h2v1h-2zM7 4h5v1h-5zM0 7h5v1h-5zM9 7h2v1h-2zM0 8h4v1h-4zM9 8h2v1h-2zM0 9h4v1h-4zM8 9h3v1h-3zM0 10h2v1h-2zM3 10h7v1h-7zM0 11h1v1h-1zM4 11h5v1h-5z',
  target: 'M5 0h2v1h-2zM3 1h6v1h-6zM2 2h2v1h-2zM5 2h2v1h-2zM8 2h2v1h-2zM1 3h2v1h-2zM9 3h2v1h-2zM1 4h1v1h-1zM5 4h2v1h-2zM10 4h1v1h-1zM0 5h3v1h-3zM4 5h4v1h-4zM9 5h3v1h-3zM0 6h3v1h-3zM4 6h4v1h-4zM9 6h3v1h-3zM1 7h1v1h-1zM5 7h2v1h-2zM10 7h1v1h-1zM1 8h2v1h-2zM9 8h2v1h-2zM2 9h2v1h-2zM5 9h2v1h-2zM8 9h2v1h-2zM3 10h6v1h-6zM5 11h2v1h-2z',
  trash: 'M4 0h4v1h-4zM1 1h10v1h-10zM1 2h10v1h-10zM2 4h8v1h-8zM2 5h2v1h-2zM5 5h2v1h-2zM8 5h2v1h-2zM2 6h2v1h-2zM5 6h2v1h-2zM8 6h2v1h-2zM2 7h2v1h-2zM5 7h2v1h-2zM8 7h2v1h-2zM2 8h2v1h-2zM5 8h2v1h-2zM8 8h2v1h-2zM2 9h2v1h-2zM5 9h2v1h-2zM8 9h2v1h-2zM2 10h8v1h-8zM3 11h6v1h-6z',
  up: 'M5 3h2v1h-2zM4 4h4v1h-4zM3 5h6v1h-6zM2 6h3v1h-3zM7 6h3v1h-3zM1 7h3v1h-3zM8 7h3v1h-3zM1 8h2v1h-2zM9 8h2v1h-2z',
  user: 'M4 0h4v1h-4zM3 1h6v1h-6zM3 2h6v1h-6zM3 3h6v1h-6zM3 4h6v1h-6zM4 5h4v1h-4zM3 7h6v1h-6zM2 8h8v1h-8zM1 9h10v1h-10zM1 10h10v1h-10zM1 11h10v1h-10z',
  warning: 'M5 0h2v1h-2zM4 1h4v1h-4zM4 2h4v1h-4zM3 3h2v1h-2zM7 3h2v1h-2zM3 4h2v1h-2zM7 4h2v1h-2zM2 5h3v1h-3zM7 5h3v1h-3zM2 6h3v1h-3zM7 6h3v1h-3zM1 7h10v1h-10zM1 8h4v1h-4zM7 8h4v1h-4zM0 9h5v1h-5zM7 9h5v1h-5zM0 10h12v1h-12zM1 11h10v1h-10z',
};
