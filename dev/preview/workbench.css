.workbench {
  display: flex;
  flex: 1;
  flex-wrap: nowrap;
  align-items: safe center;
  justify-content: center;
  gap: 40px;
  padding: 24px;
  overflow: auto;
  background: #05070a;
  color: #e6fcff;
  color-scheme: dark;
  font:
    14px/20px system-ui,
    sans-serif;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 46px;
  outline: 6px solid #232a35;
}

/* On a laptop the frame is scaled to fit, and the app inside keeps its size. */
@media (height < 892px) {
  .phone-frame {
    margin: -84px -39px;
    scale: 0.8;
  }
}

.control-panel {
  flex: 0 1 700px;
  columns: 320px;
  column-gap: 16px;
}

.control-panel h1 {
  column-span: all;
  margin: 0 0 16px;
  font-size: 20px;
}

.control-panel h2 {
  margin: 0;
  color: #8794a3;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.control-panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid #232a35;
  border-radius: 16px;
  background: #11151c;
  break-inside: avoid;
}

.control-panel p {
  margin: 0;
  color: #b4c0cc;
}

.control-panel :is(a, code) {
  color: #20c7ff;
}

.control-panel code {
  font-size: 15px;
  user-select: all;
}

.control-panel .field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

.control-panel .field > :is(span, input:not([type])) {
  flex: 1;
  min-width: 0;
}

.control-panel .button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.control-panel :is(button, select, input:not([type])) {
  box-sizing: border-box;
  height: 32px;
  padding: 0 12px;
  border: 1px solid #2f3846;
  border-radius: 8px;
  background: #1b212c;
  color: inherit;
  font: inherit;
}

.control-panel button:hover {
  border-color: #20c7ff;
  cursor: pointer;
}

.control-panel [type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #20c7ff;
}
