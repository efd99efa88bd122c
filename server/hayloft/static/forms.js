// Progressive enhancements. Every form also works without JavaScript.

const RESUBMIT_DELAY_MS = 3000;

for (const toggle of document.querySelectorAll('.password-toggle')) {
  const input = document.getElementById(toggle.getAttribute('aria-controls'));
  toggle.hidden = false;
  toggle.addEventListener('click', () => {
    const isMasked = input.type === 'password';
    input.type = isMasked ? 'text' : 'password';
    toggle.textContent = isMasked ? 'Hide' : 'Show';
  });
}

// A double tap would submit twice, and the second registration would be refused as a duplicate.
document.addEventListener('submit', (event) => {
  const button = event.target.querySelector('[type="submit"]');
  button.disabled = true;
  setTimeout(() => {
    button.disabled = false;
  }, RESUBMIT_DELAY_MS);
});
