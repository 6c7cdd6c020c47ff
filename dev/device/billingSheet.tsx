import type { CreditPack } from '@meanwhile/contract';
import { createRoot } from 'react-dom/client';

const choices = {
  paid: 'Buy',
  pending: 'Leave pending',
  refused: 'Be refused',
  crash: 'Buy, then crash before finishing',
  cancelled: 'Cancel',
};
type Choice = keyof typeof choices;

// A root of its own, because the store draws its sheet over the app.
const layer = createRoot(document.body.appendChild(document.createElement('div')));

export function askBuyer({ credits }: CreditPack, price: string): Promise<Choice> {
  return new Promise((resolve) => {
    layer.render(
      <dialog
        ref={(dialog) => dialog?.showModal()}
        className="store"
        aria-label="Test store"
        onClose={({ currentTarget }) => {
          resolve((currentTarget.returnValue || 'cancelled') as Choice);
          layer.render(null);
        }}
      >
        <h2>Test store</h2>
        <div className="store-item">
          <img src="/mark.svg" alt="" />
          <span>{credits.toLocaleString('en')} credits</span>
          {price}
        </div>
        <p>No money moves. A pending payment is approved when the app next starts.</p>
        <form method="dialog">
          {Object.entries(choices).map(([choice, label]) => (
            <button key={choice} value={choice}>
              {label}
            </button>
          ))}
        </form>
      </dialog>,
    );
  });
}
