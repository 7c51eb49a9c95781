export const CONTROL_PANEL_ID = 'control-panel';

/** Lays out the desktop page. The app inside the frame renders the control panel beside it. */
export function showPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Dotory';
  frame.src = window.location.href;
  const controlPanel = document.createElement('aside');
  controlPanel.id = CONTROL_PANEL_ID;
  document.body.className = 'desktop';
  document.body.replaceChildren(frame, controlPanel);
}
