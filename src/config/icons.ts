/** Line drawings on a 24 × 24 grid. */
export const ICONS = {
  home: 'M4 11l8-7 8 7v8a1 1 0 0 1-1 1h-4v-6H9v6H5a1 1 0 0 1-1-1z',
  log: 'M7 3h11a1 1 0 0 1 1 1v16a1 1 0 0 1-1 1H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM9 8h6M9 12h4',
  paw: 'M12 12c-2.5 0-5.5 4-5.5 6.2 0 3 3.5 1.3 5.5 1.3s5.5 1.7 5.5-1.3C17.5 16 14.5 12 12 12zM9 4.5a1.3 1.8 0 1 0 .01 0zM15 4.5a1.3 1.8 0 1 0 .01 0zM4.2 9.5a1.2 1.6 0 1 0 .01 0zM19.8 9.5a1.2 1.6 0 1 0 .01 0z',
  settings: 'M4 7h8M18 7h2M4 17h2M12 17h8M15 4a3 3 0 1 0 .01 0zM9 14a3 3 0 1 0 .01 0z',
  careRecords: 'M9 4h6v5h5v6h-5v5H9v-5H4V9h5z',
  vaccine: 'M15 5l4 4-8.5 8.5-4-4zM17 3l4 4M19 5l-2 2M8.5 15.5L4 20M12.5 7.5l2 2M9.5 10.5l2 2',
  medicine: 'M5.3 12.3l7-7a4.5 4.5 0 0 1 6.4 6.4l-7 7a4.5 4.5 0 0 1-6.4-6.4zM8.8 8.8l6.4 6.4',
  preventive: 'M12 3l7 3v5c0 5-3 8-7 10-4-2-7-5-7-10V6z',
  weights:
    'M7 4h10a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3zM8 10a5 5 0 0 1 8 0M12 12l1-3',
  checkIns: 'M12 20S4 15 4 9.5A4.3 4.3 0 0 1 12 7a4.3 4.3 0 0 1 8 2.5C20 15 12 20 12 20z',
  walks: 'M6 16a2 2 0 1 0 .01 0zM18 4a2 2 0 1 0 .01 0zM8 18h7a3 3 0 0 0 0-6H9a3 3 0 0 1 0-6h7',
  add: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  photo:
    'M6 5h12a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 16l5-5 8 8M15.5 9.5v.01',
  back: 'M15 5l-7 7 7 7',
  next: 'M10 7l5 5-5 5',
  down: 'M7 10l5 5 5-5',
  search: 'M11 4a7 7 0 1 0 .01 0zM16 16l4 4',
  clear: 'M7 7l10 10M17 7L7 17',
  check: 'M5 13l4 4L19 7',
  alert: 'M12 3a9 9 0 1 0 .01 0zM12 8v5M12 16.5v.01',
  bell: 'M5 17l1.5-2v-5a5.5 5.5 0 0 1 11 0v5l1.5 2zM10.5 20.5h3',
  lock: 'M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3',
  share: 'M12 15V4M8 7.5L12 4l4 3.5M5 13v6a1 1 0 0 0 1 1h12a1 1 0 0 0 1-1v-6',
  calendar: 'M5 6h14v14H5zM5 10.5h14M9 3.5V7M15 3.5V7',
  clock: 'M12 3a9 9 0 1 0 .01 0zM12 7.5V12l3 2',
} as const;
export type IconName = keyof typeof ICONS;
