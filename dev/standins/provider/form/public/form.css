@font-face { font-family: Manrope; font-weight: 500; src: url('/fonts/500Medium/Manrope_500Medium.ttf'); }
@font-face { font-family: Manrope; font-weight: 700; src: url('/fonts/700Bold/Manrope_700Bold.ttf'); }

* { box-sizing: border-box; min-width: 0; margin: 0; }
body { padding: 8px 20px 20px; background: var(--page); color: var(--text); font: 500 13px/18px Manrope, sans-serif; }
button { border: 0; border-radius: 16px; font: inherit; cursor: pointer; }
button:active, button:disabled { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--brand); outline-offset: 2px; }

form { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
form > :not(.expiry, .code) { grid-column: span 2; }
form > button { min-height: 54px; margin-top: 4px; background: var(--brand); color: var(--onBrand); font-size: 16px; font-weight: 700; }
label { color: var(--muted); font-weight: 700; }
input {
  width: 100%; height: 54px; margin-top: 6px; padding: 0 16px; border: 1px solid var(--outline); border-radius: 16px;
  background: var(--surface); color: inherit; font: inherit; font-size: 16px; font-variant-numeric: tabular-nums;
}
input::placeholder { color: var(--muted); }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid='true'] { border-color: var(--danger); }
[role='alert'] { margin-top: 6px; color: var(--danger); }

fieldset { display: grid; gap: 8px; margin-top: 24px; padding: 0; border: 0; }
legend { margin-bottom: 8px; padding: 0; color: var(--muted); }
fieldset button { position: relative; padding: 10px 16px 10px 40px; background: var(--surface); color: var(--muted); text-align: left; }
fieldset button::before { content: ''; position: absolute; top: calc(50% - 5px); left: 16px; padding: 5px; border-radius: 50%; }
.ok::before { background: var(--success); }
.declined::before { background: var(--danger); }
.lost_reply::before { background: var(--warning); }
b { display: block; color: var(--text); font-size: 15px; line-height: 21px; font-variant-numeric: tabular-nums; }
