:root { --desk: color-mix(in srgb, var(--page) 92%, rgb(0 10 60)); }

body:has(> .panel) { max-width: 860px; margin: 0 auto; background: var(--desk); }

.panel { display: grid; gap: 12px; padding: 20px 24px; color: var(--text); font: 500 13px/1.4 var(--font); font-variant-numeric: tabular-nums; }
.panel * { box-sizing: border-box; margin: 0; }
.panel :is(button, input, select) { color: inherit; font: inherit; }
.panel :is(:focus-visible, label:has(:focus-visible)) { outline: 2px solid var(--brand); outline-offset: 1px; }
.panel header { display: flex; gap: 12px; align-items: center; }
.panel h1 { flex: 1; font-size: 20px; font-weight: 800; letter-spacing: -.02em; }
.panel h2 { flex: 1; font-size: 15px; font-weight: 800; }
.panel a { color: var(--brand); font-size: 14px; font-weight: 700; text-decoration: none; }
.panel [role='alert'] { flex-basis: 100%; color: var(--danger); }

.hint { padding: 12px 16px; border-radius: 16px; background: var(--brand); color: var(--onBrand); font-size: 14px; font-weight: 600; }

.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr)); gap: 12px; align-items: start; }
.columns > div { display: grid; gap: 12px; }

.card { display: grid; gap: 8px; padding: 14px 16px 16px; border-radius: 16px; background: var(--surface); }
.card :is(p, small, dt, header span) { color: var(--muted); }
.card > h2 { margin-top: 6px; }
.card :is(dl, blockquote) { padding: 8px 12px; border-radius: 12px; background: var(--page); }
.card blockquote small { display: block; }
.card dl { display: flex; justify-content: space-around; text-align: center; }
.card dl div { display: flex; flex-direction: column-reverse; }
.card dd { font-size: 14px; font-weight: 700; }
.card :is(select, [type='search']) { height: 38px; padding: 0 12px; border: 1px solid var(--line); border-radius: 12px; background: var(--page); }

.row, .choice, .actions { display: flex; flex-wrap: wrap; gap: 6px; align-items: center; }
:is(.row, .choice) > span { flex: 1; }
.actions > span { flex-basis: 100%; }
.actions > .action { flex: auto; }

.panel .action { height: 34px; padding: 0 12px; border: 0; border-radius: 11px; background: var(--brandTint); color: var(--brand); font-weight: 700; }
.panel .action[data-primary='true'] { background: var(--brand); color: var(--onBrand); }
.panel .action:disabled { background: var(--page); color: var(--muted); }
.panel button:enabled { cursor: pointer; }
.panel button:enabled:hover { filter: brightness(.95); }

.choice > div { display: flex; padding: 2px; border-radius: 11px; background: var(--page); }
.choice label { position: relative; padding: 5px 9px; border-radius: 9px; color: var(--muted); font-weight: 600; }
.choice input { position: absolute; inset: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
.choice label:has(:checked) { background: var(--surface); box-shadow: 0 0 0 1px var(--line); color: var(--text); }

.panel .copyable { padding: 3px 7px; border: 0; border-radius: 8px; background: var(--brandTint); font-weight: 700; cursor: copy; }
.panel .copyable[data-copied='true'] { background: var(--successTint); color: var(--success); }
