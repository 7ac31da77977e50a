:root {
  --brand: #fa6205;
  --soft-brand: #fdeee2;
  --ink: #1c1c1e;
  --muted: #52525b;
  --line: #e4e4e7;
  --head: var(--brand);
  --on-head: var(--ink);
  --done: var(--brand);
}
[data-status='delivered'] {
  --head: #047857;
  --on-head: #fff;
  --done: #047857;
}
[data-status='cancelled'],
[data-status='expired'] {
  --head: var(--ink);
  --on-head: #fff;
  --done: var(--muted);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: #f4f4f5;
  color: var(--ink);
  font:
    1rem/1.35 Montserrat,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  margin: auto;
}
.row,
li {
  display: flex;
  gap: 4px 12px;
  justify-content: space-between;
}
.pill {
  padding: 6px 12px;
  border-radius: 99px;
}
header {
  margin-bottom: -36px;
  padding: 20px 24px 58px;
  border-radius: 0 0 32px 32px;
  background: var(--head);
  color: var(--on-head);
  transition: background 0.4s;
}
.order {
  align-items: center;
  margin-bottom: 20px;
  font-weight: 700;
}
#code {
  flex: none;
  background: #fff;
  color: var(--ink);
  font-weight: 800;
  letter-spacing: 0.12em;
}
h1 {
  margin-bottom: 6px;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
}
h2 {
  color: var(--muted);
  font-size: 0.75rem;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.card {
  margin: 0 16px 14px;
  padding: 20px;
  border-radius: 26px;
  background: #fff;
  box-shadow: 0 8px 28px #1c1c1e14;
}
.card.row,
.card .row {
  flex-wrap: wrap;
  align-items: center;
}
#eta {
  font-size: clamp(1.5rem, 7.5vw, 2.25rem);
  font-weight: 800;
}
#minutes {
  background: var(--soft-brand);
  font-size: 0.875rem;
  font-weight: 700;
}
#before {
  margin-top: 10px;
}
#call,
#late {
  padding: 16px 20px;
}
#call {
  color: inherit;
  font-weight: 800;
  text-decoration: none;
}
/* The number leads only when something has gone wrong. */
[data-situation=''] #call,
[data-situation='being_prepared'] #call,
[data-status='accepted'][data-situation='waiting_for_venue'] #call,
[data-situation='other_pickup'] #call,
#updated {
  order: 1;
}
#call[href]:active {
  background: var(--soft-brand);
}
#phone {
  font-weight: 400;
}
[href] #phone {
  text-decoration: underline;
}
.warning {
  background: #fffbeb;
  color: #b45309;
  font-weight: 700;
}
ol {
  margin-top: 14px;
  padding: 0;
  list-style: none;
}
li {
  position: relative;
  padding: 0 0 22px 34px;
  color: var(--muted);
}
li:last-child {
  padding-bottom: 0;
}
li::before {
  content: '';
  position: absolute;
  z-index: 1;
  top: 2px;
  left: 0;
  width: 12px;
  height: 12px;
  border: 3px solid var(--line);
  border-radius: 50%;
  background: #fff;
}
li:not(:last-child)::after {
  content: '';
  position: absolute;
  top: 12px;
  left: 8px;
  width: 2px;
  height: 100%;
  background: var(--line);
}
li.reached {
  color: var(--ink);
}
li.reached::before {
  border-color: var(--done);
  background: var(--done);
}
li:has(+ .reached)::after {
  background: var(--done);
}
li[aria-current] {
  font-weight: 800;
}
li[aria-current]::before {
  outline: 5px solid color-mix(in srgb, var(--done) 20%, #fff);
}
li.cancelled {
  --done: #b91c1c;
  color: #b91c1c;
}
li time {
  flex: none;
}
#updated {
  padding: 4px 24px 24px;
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}
