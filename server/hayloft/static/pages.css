* { box-sizing: border-box; }

body {
  margin: 0;
  background: var(--background);
  color: var(--on-surface);
  font: 400 1rem/1.45 Nunito, system-ui, sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

main {
  display: grid;
  gap: 16px;
  max-width: 430px;
  margin: 0 auto;
  padding: 4px 24px calc(32px + env(safe-area-inset-bottom));
}

h1, p { margin: 0; }
h1 { font-size: clamp(1.5rem, 8vw, 1.75rem); font-weight: 800; line-height: 1.2; text-wrap: balance; }
strong { color: var(--on-surface); }
a { color: var(--primary); font-weight: 700; text-decoration: none; }
a:active, button:active { opacity: 0.75; }
a:focus-visible, button:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

/* Artwork */

.artwork {
  display: block;
  width: 100%;
  height: clamp(130px, 27vh, 230px);
  margin-bottom: -1px;
  background: linear-gradient(var(--sky-top), var(--sky-bottom) 90%, var(--background) 98%);
}
.artwork-stars { fill: var(--stars); }
.artwork-moon { fill: var(--moon); }
.artwork-hill { fill: var(--hill); }
.artwork-hay { fill: var(--hay); }
.artwork-rabbit { fill: var(--rabbit); }
.artwork-ground { fill: var(--background); }

/* Text */

.heading { display: grid; gap: 4px; margin-bottom: 4px; text-align: center; }
.brand { color: var(--primary); font-weight: 800; }
.description, .footnote { color: var(--on-surface-variant); text-align: center; text-wrap: balance; }
.footnote { font-size: 0.875rem; }
.link { display: grid; place-items: center; min-height: 44px; margin-block: -6px; text-align: center; }

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}
.divider::before, .divider::after { content: ""; flex: 1; border-top: 1px solid var(--outline); }

.banner { padding: 12px 16px; border-left: 4px solid var(--error); background: var(--error-container); }

.invite { padding: 16px 12px; border-left: 4px solid var(--household); background: var(--surface); text-align: center; }
.invite-label { color: var(--household); font-weight: 700; }
.invite-code { font-size: clamp(1.5rem, 9vw, 2.25rem); font-weight: 800; letter-spacing: 0.08em; user-select: all; }

/* Forms */

form { display: grid; gap: 12px; }
form .button { margin-top: 4px; }

.field-box {
  display: flex;
  align-items: center;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--input);
}
.field-box label { display: grid; flex: 1; min-width: 0; padding: 8px 14px; cursor: text; }
.field-label { color: var(--on-surface-variant); font-size: 0.8125rem; }
.field-box:focus-within { border-color: var(--primary); box-shadow: 0 0 0 1px var(--primary); }
.field-box:focus-within .field-label { color: var(--primary); }

.field-box input {
  width: 100%;
  padding: 1px 0;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  caret-color: var(--primary);
}

/* Browsers do not allow the autofill background to be overridden, only covered. */
.field-box input:autofill { box-shadow: inset 0 0 0 2rem var(--input); -webkit-text-fill-color: var(--on-surface); }

.field-message { padding: 4px 15px 0; color: var(--on-surface-variant); font-size: 0.8125rem; }
.field-invalid .field-box { border-color: var(--error); }
.field-invalid .field-box:focus-within { box-shadow: 0 0 0 1px var(--error); }
.field-invalid .field-box .field-label { color: var(--error); }
.field-invalid .field-message { color: var(--error); font-weight: 600; }

.password-toggle {
  align-self: stretch;
  min-width: 64px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 700;
  cursor: pointer;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--primary);
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  cursor: pointer;
}
.button:disabled { opacity: 0.6; cursor: progress; }
.button-outlined { background: none; color: var(--primary); }
