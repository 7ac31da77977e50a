:root {
  --brand: #fa6205;
  --soft-brand: #fdeee2;
  --ink: #1c1c1e;
  --muted: #52525b;
  --line: #e4e4e7;
  --page: #f4f4f5;
  --good: #047857;
  --bad: #b91c1c;
  --shadow: 0 6px 24px #1c1c1e12;
  /* What the window must hold besides a phone's screen. */
  --around-screen: 124px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    0.875rem/1.35 Montserrat,
    system-ui,
    sans-serif;
}
main {
  display: grid;
  grid-template:
    'intro courier guest' auto
    'controls courier guest' auto
    'trouble courier guest' 1fr
    / 300px minmax(0, 406px) minmax(0, 406px);
  gap: 14px clamp(14px, 2.5vw, 44px);
  justify-content: center;
  padding: 12px 16px;
}
h1 {
  font-size: 1.75rem;
  font-weight: 800;
}
h2,
dt {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
svg {
  flex: none;
  width: 32px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
button {
  min-height: 52px;
  padding: 6px 16px;
  border: 0;
  border-radius: 20px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
button:enabled:hover {
  filter: brightness(0.97);
}
button:enabled:active {
  scale: 0.98;
}
button:disabled {
  cursor: default;
}
button span {
  flex: 1;
  min-width: 0;
}
small {
  display: block;
  overflow: hidden;
  font-size: 0.75rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

header {
  grid-area: intro;
  padding-top: 6px;
}
header p {
  color: var(--muted);
}
dl {
  display: flex;
  gap: 32px;
  margin-top: 12px;
  padding: 10px 16px;
  border-radius: 20px;
  background: var(--soft-brand);
}
dd {
  font-size: 1rem;
  font-weight: 800;
  user-select: all;
}

#controls {
  display: grid;
  grid-area: controls;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}
#controls button {
  display: flex;
  gap: 12px;
  align-items: center;
  box-shadow: var(--shadow);
}
.tip {
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--ink);
  color: #fff;
}
.tip h2 {
  color: #fdba8c;
}
/* Room for the longest hint, so that the buttons stay where they are. */
#hint {
  min-height: 3lh;
  margin-top: 4px;
  font-size: 0.9375rem;
  font-weight: 600;
}
#ride {
  min-height: 64px;
  background: var(--brand);
  font-size: 1rem;
  font-weight: 600;
}
#ride.idle {
  background: var(--line);
  color: var(--muted);
  box-shadow: none;
}
#ride:disabled {
  background: linear-gradient(90deg, var(--brand) var(--done), #fdd0b1 0);
}
.switch {
  flex: none;
  width: 48px;
  padding: 3px;
  border-radius: 99px;
  background: var(--good);
}
.switch::before {
  content: '';
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: #fff;
  translate: 20px;
  transition: translate 0.15s;
}
.no-signal .switch {
  background: var(--bad);
}
.no-signal .switch::before {
  translate: 0;
}

#trouble {
  display: grid;
  grid-area: trouble;
  gap: 8px;
  align-content: start;
  padding-top: 6px;
}
#trouble button:enabled {
  box-shadow: var(--shadow);
}
#trouble button:disabled {
  outline: 1px solid #d4d4d8;
  background: none;
  color: #6b6b74;
}

#courier-side {
  grid-area: courier;
}
#guest-side {
  grid-area: guest;
}
.caption {
  display: grid;
  height: 48px;
  margin-bottom: 8px;
  align-items: center;
  text-align: center;
}
/* The tabs take the caption's place. */
.caption > * {
  grid-area: 1 / 1;
}
#tabs {
  display: flex;
  min-width: 0;
  border-radius: 16px;
  background: var(--line);
}
#tabs:not(:has(button:not([hidden]))) {
  display: none;
}
#tabs button {
  flex: 1;
  min-width: 0;
  min-height: 48px;
  padding: 0 4px;
  overflow: hidden;
  border: 3px solid var(--line);
  border-radius: 16px;
  background: none;
  font-size: 0.8125rem;
  text-align: center;
  white-space: nowrap;
}
#tabs [aria-selected='true'] {
  background: #fff;
}
[data-status='delivered'] small {
  color: #065f46;
  font-weight: 700;
}
[data-status='cancelled'] small {
  color: var(--bad);
  font-weight: 700;
}

.device {
  position: relative;
  overflow: hidden;
  border: 8px solid var(--ink);
  border-radius: 36px;
  background: var(--ink);
  box-shadow: 0 16px 40px #1c1c1e24;
}
iframe {
  display: block;
  width: 100%;
  height: clamp(520px, 100dvh - var(--around-screen), 844px);
  border: 0;
  border-radius: 20px 20px 0 0;
  background: #fff;
}
.status-bar {
  display: flex;
  gap: 8px;
  align-items: center;
  height: 26px;
  padding: 0 20px 6px;
  color: #fff;
  font-size: 0.75rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
.fast {
  flex: 1;
  color: #fdba8c;
  visibility: hidden;
}
.cut {
  color: #fca5a5;
  visibility: hidden;
}
.riding .fast,
.no-signal .cut {
  visibility: visible;
}
.bars {
  width: 18px;
  height: 12px;
  background: repeating-linear-gradient(90deg, #fff 0 3px, transparent 0 5px);
  clip-path: polygon(0 75%, 100% 0, 100% 100%, 0 100%);
}
.no-signal #courier-side .bars {
  opacity: 0.25;
}
#no-guest {
  position: absolute;
  inset: 26px 0 0;
  display: grid;
  gap: 6px;
  place-content: center;
  justify-items: center;
  padding: 40px;
  border-radius: 20px 20px 0 0;
  background: var(--page);
  text-align: center;
}
#no-guest svg {
  width: 72px;
  margin-bottom: 10px;
  padding: 20px;
  border-radius: 22px;
  background: #fff;
  color: var(--brand);
}
#no-guest b {
  font-size: 1rem;
}
#no-guest p {
  color: var(--muted);
}

/* With no room beside the phones, the controls stay at the foot of the window. */
@media (width < 1060px) {
  :root {
    --around-screen: 324px;
  }
  html {
    scroll-padding-bottom: 140px;
  }
  main {
    grid-template:
      'intro intro' 'courier guest' 'trouble trouble' 'controls controls'
      / minmax(0, 406px) minmax(0, 406px);
    padding: 8px 8px 0;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    gap: 10px;
    justify-content: space-between;
  }
  dl {
    margin: 0;
  }
  #controls {
    position: sticky;
    z-index: 1;
    bottom: 0;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 6px;
    margin: 0 -8px;
    padding: 8px;
    border-radius: 20px 20px 0 0;
    background: var(--ink);
  }
  .tip {
    grid-column: 1 / -1;
    padding: 0 8px;
  }
  .tip h2 {
    display: none;
  }
  #hint {
    min-height: 2lh;
    margin: 0;
    align-content: center;
    font-size: 0.8125rem;
  }
  #ride {
    min-height: 52px;
    font-size: 0.875rem;
  }
}
@media (width < 720px) {
  main {
    grid-template: 'intro' 'courier' 'guest' 'trouble' 'controls' / minmax(0, 406px);
  }
  /* The app needs the whole width of a small phone. */
  .device {
    margin-inline: -8px;
    border-inline-width: 0;
    border-radius: 24px;
  }
  h2.caption {
    display: none;
  }
  #controls button {
    gap: 8px;
    padding-inline: 12px;
  }
  #ride svg {
    display: none;
  }
}
