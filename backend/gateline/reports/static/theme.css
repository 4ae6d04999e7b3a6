@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin-ext.woff2') format('woff2');
  unicode-range: U+0100-036F, U+1D00-1EFF, U+20A0-20BF;
}
@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2') format('woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+1EA0-1ED9, U+2000-206F, U+20AC, U+2212;
}

/* The tokens equal those of frontend/theme. */
:root {
  color-scheme: dark;
  --background: #0f1115;
  --card: #161b24;
  --border: rgb(255 255 255 / 9%);
  --text-primary: #e6fcff;
  --text-secondary: #b4c0cc;
  --text-muted: #8794a3;
  --accent: #20c7ff;
  --violet: #7b4dff;
  --success: #34d399;
  --warning: #fbbf24;
  --danger: #f87171;
  --offline: #94a3b8;
  --bypass: #a78bfa;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--background);
  color: var(--text-primary);
  font:
    400 0.875rem/1.25rem Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
ul {
  list-style: none;
}
h1 {
  font-size: 1.25rem;
  line-height: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}
h2,
dt,
thead th {
  color: var(--text-muted);
  font-size: 0.75rem;
  line-height: 1rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
strong {
  color: var(--text-primary);
  font-weight: 600;
}
time,
.number {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.muted {
  color: var(--text-muted);
}
.success {
  color: var(--success);
}
.warning {
  color: var(--warning);
}
.danger {
  color: var(--danger);
}
.offline {
  color: var(--offline);
}
.bypass {
  color: var(--bypass);
}
