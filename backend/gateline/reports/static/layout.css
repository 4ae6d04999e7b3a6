main {
  display: grid;
  gap: 16px;
  max-width: 1360px;
  margin: 0 auto;
  padding: 16px 16px 32px;
}
main > *,
.columns > * {
  min-width: 0;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
}
.page-header > div {
  flex: 1 1 13rem;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentColor 13%, transparent);
  font-size: 0.75rem;
  line-height: 1rem;
  font-weight: 700;
  white-space: nowrap;
}
.badge::before {
  content: '';
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: currentColor;
}
.freshness {
  display: flex;
  align-items: center;
  gap: 12px;
}
.notice {
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: 14px;
  background: color-mix(in srgb, currentColor 9%, var(--background));
}
.notice strong {
  color: inherit;
}
.notice span {
  color: var(--text-secondary);
}
.notice.danger {
  position: sticky;
  top: 8px;
  z-index: 1;
}
body:not([data-stale]) .when-stale,
body[data-stale] .when-live {
  display: none;
}
body[data-stale] .card {
  filter: grayscale(1);
}

.columns {
  display: grid;
  gap: 16px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: baseline;
  gap: 4px 16px;
}
.empty {
  padding: 32px 16px;
  color: var(--text-muted);
  text-align: center;
}

footer {
  color: var(--text-muted);
  text-align: center;
}

@media (min-width: 760px) {
  main {
    padding: 24px 32px 32px;
  }
  h1 {
    font-size: 1.875rem;
    line-height: 2.25rem;
    font-weight: 800;
    letter-spacing: -0.02em;
  }
  .page-header {
    gap: 16px;
  }
  .card {
    padding: 24px;
  }
  .columns {
    grid-template-columns: 1fr 1fr;
  }
}
@media (min-width: 1040px) {
  .columns.overview {
    grid-template-columns: 1fr 2fr;
  }
}
