:root {
  color-scheme: light dark;
  --background: #f3f5f9;
  --card: #ffffff;
  --text: #2b2840;
  --muted: #565d7a;
  --frame: #2b2840;
  --shadow: #d3d9e6;
  --header: #1976d2;
  --link: #1565c0;
  --danger: #b8323f;
  --success: #1f6f3d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #15141f;
    --card: #242236;
    --text: #f0f2f8;
    --muted: #b5bcd2;
    --frame: #565d7a;
    --shadow: #08080d;
    --header: #1d4f91;
    --link: #8ac5ff;
    --danger: #ff9e94;
    --success: #b2e67a;
  }
}

* { box-sizing: border-box; }

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.65 system-ui, 'Apple SD Gothic Neo', 'Noto Sans KR', sans-serif;
  word-break: keep-all;
  overflow-wrap: break-word;
}

a { color: var(--link); text-underline-offset: 3px; }
:focus-visible { outline: 3px solid #d99a1e; outline-offset: 2px; }
.column { max-width: 720px; margin-inline: auto; padding-inline: 20px; }

header { padding: 12px 0 56px; background: var(--header); color: #ffffff; }
header a { padding: 10px 0; color: inherit; }
header p { margin: 0; font-size: 1.1rem; }
h1 { margin: 32px 0 8px; font-size: 2rem; line-height: 1.2; }
.top-bar, .brand { display: flex; align-items: center; gap: 10px; }
.top-bar { justify-content: space-between; }
.brand { font-size: 1.25rem; font-weight: 800; }

main.column { margin-top: -28px; }

/* Four offset shadows draw a frame with the app's stepped corners. */
section, button {
  box-shadow:
    0 -3px var(--frame), 0 3px var(--frame), -3px 0 var(--frame), 3px 0 var(--frame),
    0 8px var(--shadow);
}

section { margin-bottom: 28px; padding: 20px 24px 8px; background: var(--card); }
h2 { margin: 0; font-size: 1.2rem; line-height: 1.4; }
ol, ul { padding-left: 22px; }
dt { font-weight: 700; }
dd { margin: 0 0 12px; color: var(--muted); }

@media (min-width: 600px) {
  dl { display: grid; grid-template-columns: 150px 1fr; column-gap: 20px; }
}

label { display: block; margin-top: 14px; font-weight: 600; }
input, button { min-height: 48px; border-radius: 0; font: inherit; }

input {
  width: 100%;
  margin-top: 4px;
  padding: 0 12px;
  border: 2px solid var(--muted);
  background: var(--background);
  color: inherit;
  font-weight: 400;
}

button {
  margin: 24px 3px 20px;
  padding: 0 24px;
  border: 0;
  background: #b8323f;
  color: #ffffff;
  font-weight: 700;
  cursor: pointer;
}

button:active { translate: 0 3px; }
button:disabled { opacity: 0.6; cursor: progress; }
[data-outcome] { color: var(--danger); font-weight: 600; }
[data-outcome='deleted'] { color: var(--success); }

footer { padding-bottom: 32px; color: var(--muted); }
footer nav { display: flex; flex-wrap: wrap; column-gap: 24px; }
footer nav a { padding: 10px 0; }
footer p { margin: 0; }
