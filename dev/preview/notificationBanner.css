#preview .notification-banner {
  position: fixed;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  z-index: 19000;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f4f6f7;
  box-shadow: 0 8px 24px #0004;
  color: #12262b;
  font: 14px system-ui, sans-serif;
  text-align: left;
  cursor: pointer;
}
