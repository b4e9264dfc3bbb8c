.panel,
.system-overlay {
  color: #12262b;
  font: 14px/1.4 Figtree-Regular;
}

:is(.panel, .system-overlay) :is(h1, h2, strong) {
  margin: 0;
  font: 16px Figtree-Bold;
}

:is(.panel, .system-overlay) p {
  margin: 0;
  overflow-wrap: anywhere;
}

:is(.panel, .system-overlay) :is(button, select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  min-height: 36px;
  max-width: 100%;
  padding: 0 12px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

:is(.panel, .system-overlay) button:enabled {
  border-color: transparent;
  background: #e8f6f8;
  color: #006b7c;
  font-family: Figtree-SemiBold;
  cursor: pointer;
}

.panel {
  position: absolute;
  top: 0;
  bottom: 0;
  left: calc(100% + 40px);
  display: none;
  flex-direction: column;
  gap: 12px;
  width: 320px;
  overflow-y: auto;
}

@media (min-width: 800px) {
  .panel {
    display: flex;
  }
}

.panel section,
.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}

.panel label,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.system-overlay {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  padding-top: var(--inset-top);
  background: rgb(0 0 0 / 55%);
}

.system-sheet {
  gap: 12px;
  padding-bottom: calc(16px + var(--inset-bottom));
  border-radius: 16px 16px 0 0;
}

.system-overlay .system-sheet :is(button, input[type='date']) {
  min-height: 44px;
}

.system-sheet:has(iframe) {
  flex: 1;
  padding-top: 8px;
}

.system-sheet iframe {
  flex: 1;
  margin: 0 -16px -16px;
  border: 0;
}

@media (prefers-color-scheme: dark) {
  .system-overlay .system-sheet {
    background: #1e2228;
    color: #e8eef0;
    color-scheme: dark;
  }

  .system-overlay .system-sheet :is(button:enabled, input[type='date']) {
    background: #223538;
    color: #67d8e8;
  }
}

.pdf-view {
  flex: 1 1 0;
  min-height: 0;
  overflow-y: auto;
}

.pdf-view canvas {
  display: block;
  width: calc(100% - 32px);
  margin: 0 16px 12px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}
