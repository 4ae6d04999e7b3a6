@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('{{ inter_latin_ext }}');
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('{{ inter_latin }}');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC;
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  src: url('{{ jetbrains_mono }}');
}

/* Two columns and four rows of cards fit both A4 and Letter paper. */
@page { margin: 9mm; }

:root {
  --background: #0f1115;
  --card: #161b24;
  --text-primary: #e6fcff;
  --text-secondary: #b4c0cc;
  --paper: #fff;
  --paper-text: #06121a;
  --paper-text-muted: #46505f;
  --paper-border: #cbd5e1;
  --gradient: linear-gradient(90deg, #20c7ff, #7b4dff, #e63dad);
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 190mm;
  margin: 0 auto;
  font: 400 12px/16px Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}
main { display: grid; grid-template-columns: repeat(auto-fill, minmax(88mm, 1fr)); gap: 3mm; }
.mark { flex: none; width: 30px; height: 30px; background: url('{{ mark }}') center / contain; }

.introduction { padding: 32px 0 24px; color: var(--text-secondary); font-size: 14px; line-height: 20px; }
h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
  color: var(--text-primary);
  font-size: 30px;
  line-height: 36px;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.card {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--paper-border);
  border-radius: 16px;
  background: var(--paper);
  color: var(--paper-text);
  break-inside: avoid;
}
.card > header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 14px 11px;
  background: var(--gradient) bottom / 100% 3px no-repeat, var(--card);
  color: var(--text-secondary);
  font-size: 11px;
}
h2 { color: var(--text-primary); font-size: 14px; line-height: 18px; font-weight: 700; }

.content { display: flex; flex: 1; align-items: center; gap: 4px; padding: 0 14px 0 2px; }
.qr-code { flex: none; width: 36mm; height: 36mm; }
dl { min-width: 0; padding: 8px 0; }
dt {
  color: var(--paper-text-muted);
  font-size: 9px;
  line-height: 14px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
dd { font-size: 13px; font-weight: 600; }
dd + dt { margin-top: 6px; }
.detail { font-size: 11px; line-height: 14px; font-weight: 400; }
.holder-name { font-size: 17px; line-height: 21px; font-weight: 700; letter-spacing: -0.01em; }
.device-code { display: flex; gap: 10px; font: 700 26px/30px 'JetBrains Mono', monospace; letter-spacing: 0.06em; }
.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-top: 2px;
  padding: 4px 10px;
  border: 1px solid var(--paper-border);
  border-radius: 14px;
}
.chip i { flex: none; width: 8px; height: 8px; border-radius: 50%; }

footer {
  padding: 5px 14px 7px;
  border-top: 1px dashed var(--paper-border);
  color: var(--paper-text-muted);
  font-size: 10px;
  line-height: 14px;
}
.identifier { font-family: 'JetBrains Mono', monospace; font-weight: 700; }

@media screen {
  html { color-scheme: dark; padding: 0 16px 32px; background: var(--background); }
  .card { border-color: rgb(255 255 255 / 10%); background-clip: padding-box; }
}
@media print {
  .introduction { display: none; }
}
