.totals {
  display: flex;
  flex-direction: column;
}
.checked-in {
  margin: 12px 0;
  color: var(--text-secondary);
  font-size: 1rem;
}
.checked-in strong {
  margin-right: 4px;
  font-size: 3rem;
  line-height: 3.25rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}
.progress {
  display: block;
  width: 100%;
  height: 6px;
  border-radius: 999px;
  background: var(--border);
}
.totals .progress {
  height: 10px;
  margin-bottom: 8px;
}
.totals > .muted {
  margin-bottom: 16px;
}
.counts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  margin-top: auto;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.counts dd {
  margin-top: 4px;
  font-size: 1.5rem;
  line-height: 1.875rem;
  font-weight: 800;
}
.gradient-start {
  stop-color: var(--accent);
}
.gradient-end {
  stop-color: var(--violet);
}
.definitions {
  position: absolute;
}

.arrivals .empty {
  margin: auto;
}
.arrivals {
  display: flex;
  flex-direction: column;
}
.plot {
  position: relative;
  flex: 1;
  min-height: 160px;
  margin: 24px 8px 24px 40px;
}
.plot svg {
  position: absolute;
  width: 100%;
  height: 100%;
  overflow: visible;
}
.plot line {
  stroke: var(--border);
}
.plot text {
  fill: var(--text-muted);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
}
.plot rect {
  fill: url('#bar-gradient');
}
.plot rect:hover {
  fill: var(--text-primary);
}

.shares li {
  margin-top: 16px;
}
.shares p {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 8px;
}
.shares .gate {
  fill: var(--accent);
}

table {
  width: 100%;
  margin-top: 8px;
  border-collapse: collapse;
  text-align: left;
}
th,
td {
  padding: 10px 16px 10px 0;
}
thead th {
  white-space: nowrap;
}
tbody th {
  font-weight: 600;
}
tbody tr {
  border-top: 1px solid var(--border);
}
:where(tbody td) {
  color: var(--text-secondary);
}
tbody tr:last-child > * {
  padding-bottom: 0;
}
tr > :last-child {
  padding-right: 0;
}
table .number {
  text-align: right;
}

.scans {
  margin-top: 4px;
}
.scans li {
  display: flex;
  align-items: flex-start;
  gap: 12px;
  padding: 12px 0;
}
.scans li + li {
  border-top: 1px solid var(--border);
}
.scans li:last-child {
  padding-bottom: 0;
}
.scans li > div {
  flex: 1;
}
.scans time {
  float: right;
  margin-left: 12px;
  color: var(--text-secondary);
}
.note {
  color: var(--text-secondary);
}
.icon {
  flex: none;
  width: 40px;
  height: 40px;
  padding: 10px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 13%, transparent);
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (max-width: 1039px) {
  .plot .minor {
    display: none;
  }
}
@media (max-width: 759px) {
  thead {
    display: none;
  }
  tbody {
    display: block;
  }
  tbody tr {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px;
    padding: 12px 0;
  }
  tbody tr:first-child {
    border-top: 0;
    padding-top: 4px;
  }
  tbody tr:last-child {
    padding-bottom: 0;
  }
  tbody th,
  tbody td {
    padding: 0;
  }
  tbody th {
    grid-column: span 2;
    align-self: center;
    font-size: 1rem;
  }
  tbody td:first-of-type {
    justify-self: end;
  }
  table .number {
    text-align: left;
  }
  td[data-label]::before {
    content: attr(data-label);
    display: block;
    color: var(--text-muted);
    font-size: 0.75rem;
  }
}
