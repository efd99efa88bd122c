/* Fonts and color tokens. The values match the app's constants/colors.ts. */

@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url("fonts/nunito-latin.woff2") format("woff2");
}

@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url("fonts/nunito-latin-ext.woff2") format("woff2");
  unicode-range: U+0100-02BA, U+1E00-1E9F;
}

:root {
  color-scheme: light dark;
  --background: #efe9dd;
  --surface: #fffdf8;
  --input: #fffdf8;
  --outline: #c5bdae;
  --on-surface: #1f2a2c;
  --on-surface-variant: #526062;
  --primary: #1c6763;
  --on-primary: #ffffff;
  --error: #ae2e1a;
  --error-container: #fbe3dd;
  --household: #4150a8;

  --sky-top: #cfe6ea;
  --sky-bottom: #f7ebcb;
  --stars: transparent;
  --moon: #f2cf72;
  --hill: #8fb9a2;
  --hay: #a6843a;
  --rabbit: #24504e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1f2a2c;
    --surface: #2d393b;
    --input: #253234;
    --outline: #4c5b5d;
    --on-surface: #efe4d6;
    --on-surface-variant: #adbbbc;
    --primary: #7fc7c3;
    --on-primary: #0f2e2b;
    --error: #ff9b8c;
    --error-container: #482a26;
    --household: #acb9f6;

    --sky-top: #152233;
    --sky-bottom: #24435a;
    --stars: #efe4d6;
    --moon: #e8d9a8;
    --hill: #2f5753;
    --hay: #c4ad7e;
    --rabbit: #1f2a2c;
  }
}
