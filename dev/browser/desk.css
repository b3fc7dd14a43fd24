.desk { display: flex; flex: 1; min-width: 0; justify-content: center; font-family: var(--font); }
.desk[data-framed='true'] { gap: 20px; padding-left: 32px; background: var(--desk); }

.phone { position: relative; display: flex; flex: 1; flex-direction: column; min-width: 0; overflow: clip; background: var(--page); }

[data-framed='true'] .phone {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border-radius: 36px;
  box-shadow: 0 0 0 8px black, 0 24px 60px rgb(0 0 0 / 30%);
  /* Keeps what is fixed to the window inside the frame. */
  contain: paint;
}

.desk .panel { flex: 0 1 800px; overflow-y: auto; align-content: start; padding-top: max(20px, 50vh - 430px); }

.map, .map > div { position: absolute; inset: 0; outline: none; }
.map[data-greyed='true'] .leaflet-marker-icon[role] { filter: grayscale(1); opacity: .55; }
.map .leaflet-bottom { bottom: var(--covered); }

.viewfinder { position: absolute; width: 100%; height: 100%; object-fit: contain; }
.card-form { flex: 1; width: 100%; border: 0; }

.date-picker {
  padding: 14px 16px;
  border: 1px solid var(--muted);
  border-radius: 16px;
  background: none;
  color: var(--text);
  font: 600 18px var(--font);
}

.system-banner {
  position: absolute;
  inset: 10px 10px auto;
  z-index: 10000;
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 14px;
  border: 1px solid var(--line);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 8px 28px rgb(0 0 0 / 24%);
  color: var(--text);
  font: 500 14px/1.35 var(--font);
  text-align: left;
  cursor: pointer;
  animation: banner 7s ease-out;
}

.system-banner svg { flex: none; }
.system-banner strong { display: block; }

@keyframes banner {
  0%, 100% { translate: 0 -140%; }
  4%, 96% { translate: 0; }
}
