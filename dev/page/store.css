.store {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px calc(env(safe-area-inset-bottom) + 8px);
  border: 0;
  border-radius: 22px 22px 0 0;
  background: #f2f2f7;
  color: #111114;
  font:
    16px/22px Manrope-Bold,
    system-ui;
}

.store::backdrop {
  background: rgb(0 0 0 / 50%);
}

.store h2 {
  margin: 0 0 16px;
  font: inherit;
  font-size: 20px;
}

.store-item {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 14px;
  background: #fff;
}

.store img {
  width: 32px;
  height: 32px;
  padding: 6px;
  border-radius: 10px;
  background: #060918;
}

.store p {
  margin: 12px 4px 16px;
  color: #5c5c66;
  font:
    13px/18px Manrope-Medium,
    system-ui;
}

.store form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.store button {
  flex: 1 1 100%;
  min-height: 46px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  color: #0a60d6;
  font: inherit;
  font-size: 15px;
  cursor: pointer;
}

.store button:active {
  opacity: 0.7;
}

.store button[value='paid'] {
  background: #0a60d6;
  color: #fff;
}

.store button:is([value='pending'], [value='refused']) {
  flex-basis: 40%;
}

.store button[value='cancelled'] {
  background: none;
}
