.push {
  position: fixed;
  z-index: 10000;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: flex;
  border-radius: 22px;
  background: rgb(242 242 247 / 94%);
  backdrop-filter: blur(24px);
  box-shadow: 0 8px 32px rgb(0 0 0 / 35%);
  color: #111114;
  font:
    14px/19px Manrope-Medium,
    system-ui;
}

.push button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.push-open {
  display: grid;
  flex: 1;
  grid-template-columns: 38px minmax(0, 1fr);
  align-items: center;
  column-gap: 12px;
  padding: 14px 0 14px 14px;
  text-align: left;
}

.push img {
  grid-row: span 2;
  box-sizing: border-box;
  width: 38px;
  height: 38px;
  padding: 5px;
  border-radius: 9px;
  background: #060918;
}

.push strong {
  overflow: hidden;
  font-family: Manrope-Bold, system-ui;
  font-weight: normal;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.push span {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.push .push-dismiss {
  width: 44px;
  color: #5c5c66;
  font-size: 22px;
}

@media (prefers-reduced-motion: no-preference) {
  .push {
    animation: push-arrives 240ms ease-out;
  }
}

@keyframes push-arrives {
  from {
    translate: 0 -160%;
  }
}
