* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    13px/20px Manrope-Medium,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

main {
  display: flex;
  height: 100dvh;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.phone {
  display: flex;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.screen {
  flex: 1;
  overflow: hidden;
  background: var(--background);
}

.desk {
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 2.4vw, 40px);
  padding: 12px 16px 16px;
  background: radial-gradient(90% 90% at 35% 0%, var(--accentFill), transparent), var(--accentWash);

  .phone {
    flex: 0 1 402px;
    height: min(100%, 892px);
  }

  figcaption {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    height: 28px;
    margin-bottom: 8px;
    color: var(--muted);
    white-space: nowrap;

    img {
      width: 24px;
      height: 24px;
      border-radius: 50%;
    }

    strong {
      color: var(--text);
      font: 14px Manrope-Bold;
    }

    .warning {
      padding: 0 8px;
      border-radius: 999px;
      background: var(--warningFill);
      color: var(--warning);
    }
  }

  .screen {
    border: 6px solid black;
    border-radius: 34px;
    box-shadow:
      0 0 0 1px var(--track),
      0 24px 60px var(--shadow);
  }

  .panel {
    flex: 0 0 352px;
    max-height: calc(100% - 36px);
    margin-top: 36px;
    border: 1px solid var(--border);
    border-radius: 30px;
  }
}

.app-alone {
  flex-direction: column-reverse;

  .phone {
    flex: 1;
  }

  figcaption {
    display: none;
  }
}
