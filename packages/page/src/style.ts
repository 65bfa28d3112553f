/** The colours and shapes of LOOK.md. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --background: #f2f2f7; --surface: #fff; --fill: #e7e7ec; --separator: #d9d9de;
  --text: #111114; --secondary: #505058; --accent: #06662e; --graphic: #1a9e47;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000; --surface: #1c1c1e; --fill: #323236; --separator: #38383c;
    --text: #fff; --secondary: #b4b4bc; --accent: #4ade73; --graphic: #34d15f;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0 }
[hidden] { display: none !important }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1.0625rem/1.35 system-ui, sans-serif; font-variant-numeric: tabular-nums;
}
main { display: grid; gap: 16px; max-width: 680px; margin: auto; padding: 24px 16px 32px }
h1 { font-size: 1.75rem; line-height: 1.15 }
h2 { font-size: 1.25rem }
header p, dt, footer, .quiet { color: var(--secondary) }
header p { margin-top: 4px }
footer, dt, .quiet { font-size: .8125rem }
footer { text-align: center }
a { color: var(--accent) }
:focus-visible, .chart:has(:focus-visible) { outline: 2px solid var(--accent); outline-offset: 2px }
.group, .route { background: var(--surface); border-radius: 16px }
.group { display: grid; gap: 12px; padding: 16px }
.details { display: grid; gap: 16px; align-content: start }
.notice { min-height: 80vh; align-content: center; text-align: center }
.route { position: relative; height: min(100vw - 32px, 44vh); min-height: 220px; overflow: hidden }
.route > svg, .route > .map { position: absolute; inset: 0; width: 100%; height: 100% }
.route > .map { visibility: hidden }
.route.mapped > .map { visibility: visible }
.route.mapped > svg { visibility: hidden }
.route > svg path, .chart path { fill: none; stroke-linecap: round; stroke-linejoin: round; vector-effect: non-scaling-stroke }
.pin { width: 18px; height: 18px; border: 3px solid #fff; border-radius: 50%; background: #111114 }
dl { grid-template-columns: 1fr 1fr }
dd { font-size: 1.625rem; font-weight: 700 }
dd small { color: var(--secondary); font-size: .9375rem; font-weight: 500 }
.reading { font-weight: 600 }
.chart { position: relative; height: 96px; border-bottom: 1px solid var(--separator) }
.chart.flat { height: 44px }
.chart svg { display: block; width: 100%; height: 100%; overflow: visible }
.chart .area { fill: var(--graphic); opacity: .18 }
.chart .curve { stroke: var(--graphic); stroke-width: 2 }
.chart .cursor { stroke: var(--text); stroke-width: 2 }
.chart input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: ew-resize; touch-action: pan-y }
.actions { display: flex; flex-wrap: wrap; gap: 8px }
.button {
  flex: 1 1 auto; padding: 12px 20px; border-radius: 24px; background: var(--fill); color: var(--text);
  font-weight: 600; text-align: center; text-decoration: none;
}
.button.main { background: #34d15f; color: #111114 }
.button:active { opacity: .7 }
.aside { padding: 12px; font-size: .9375rem; text-align: center; flex: 1 0 100% }
.photos { display: grid; gap: 8px }
.photos img { width: 100%; min-height: 120px; max-height: 80vh; border-radius: 12px; object-fit: contain }
@media (min-width: 840px) {
  main:not(.notice) { max-width: 1200px; grid-template-columns: 3fr 2fr; column-gap: 24px; padding: 32px 24px }
  header, footer { grid-column: 1 / -1 }
  .route { position: sticky; top: 24px; height: min(100vh - 160px, 720px) }
}
`.replace(/\s+/g, ' ');
