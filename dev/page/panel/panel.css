button,
select {
  min-width: 0;
  height: var(--control, 38px);
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--raised);
  color: var(--text);
  font: 13px Manrope-Bold;
  white-space: nowrap;
  cursor: pointer;
  transition:
    scale 0.1s,
    filter 0.1s;

  &:hover {
    filter: brightness(1.15);
  }

  &:focus-visible {
    outline: 2px solid var(--accentText);
    outline-offset: 1px;
  }
}

button:active {
  scale: 0.97;
}

select {
  padding-right: 30px;
  appearance: none;
  background: var(--raised) url('./chevron.svg') no-repeat right 12px center / 14px;
  text-overflow: ellipsis;
}

.primary {
  background: var(--accent);
  color: var(--onAccent);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 14px;
  padding: 18px;
  overflow-y: auto;
  background: var(--card);
  scrollbar-width: thin;

  h1 {
    display: flex;
    align-items: center;
    gap: 8px;
    font: 20px Manrope-ExtraBold;

    img {
      width: 30px;
      height: 30px;
    }

    small {
      margin-left: auto;
      color: var(--muted);
      font: 12px Manrope-SemiBold;
    }
  }

  h2 {
    flex: none;
    color: var(--text);
    font: 14px/20px Manrope-Bold;
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }

  section + section {
    padding-top: 12px;
    border-top: 1px solid var(--border);
  }

  header,
  li {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    color: var(--muted);
    font-size: 12px;

    span {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  }
}

.hint {
  padding: 10px 12px;
  border-radius: 16px;
  background: var(--accentFill);

  &.warning {
    background: var(--warningFill);
    color: var(--warning);
  }
}

.row {
  display: flex;
  gap: 6px;

  > * {
    flex: 1;
  }

  > select ~ button {
    flex: none;
    padding-inline: 10px;
  }

  [aria-pressed='false'] {
    background: none;
    color: var(--muted);
  }

  [aria-pressed='true'] {
    border-color: var(--accentBorder);
    background: var(--accentFill);
  }
}

.segments {
  gap: 0;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 999px;

  button {
    height: var(--control, 32px);
  }
}

.switches {
  flex-wrap: wrap;

  button {
    flex: auto;
    height: var(--control, 32px);
    padding: 0 8px;
    font-size: 12px;
  }

  [aria-pressed='false'] {
    border-color: var(--border);
  }
}

.codes {
  padding: 0;

  li {
    padding: 4px 12px;
  }

  code {
    font: 14px Manrope-Bold;
    letter-spacing: 2px;
    user-select: all;
  }

  li:first-child {
    padding-block: 10px;
    border-radius: 16px;
    background: var(--background);

    code {
      color: var(--accentText);
      font-size: 20px;
    }
  }
}

.handle {
  height: 24px;
  border: 0;
  border-radius: 0;
  background: var(--card);
  color: var(--muted);
  font-size: 11px;

  span {
    padding: 1px 12px;
    border-radius: 999px;
    background: var(--accentFill);
  }
}

.drawer {
  --control: 44px;

  flex-direction: column;
  width: 100%;
  max-width: 480px;
  margin: 0 auto;
  padding: 0;
  border: 0;
  border-radius: 0 0 30px 30px;
  background: var(--card);
  color: inherit;

  &[open] {
    display: flex;
  }

  &::backdrop {
    background: var(--scrim);
  }

  form {
    display: grid;
    padding: 4px 18px 18px;
  }
}
