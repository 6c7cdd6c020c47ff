import type { CreditPack } from '@meanwhile/contract';
import { createRoot } from 'react-dom/client';
import { storeChoices, storeNote, storeTitle, type StoreChoice } from './standInBilling';

// A root of its own, because the store draws its sheet over the app.
const layer = createRoot(document.body.appendChild(document.createElement('div')));

export function askBuyer({ credits }: CreditPack, price: string): Promise<StoreChoice> {
  return new Promise((resolve) => {
    layer.render(
      <dialog
        ref={(dialog) => dialog?.showModal()}
        className="store"
        aria-label={storeTitle}
        onClose={({ currentTarget }) => {
          resolve((currentTarget.returnValue || 'cancelled') as StoreChoice);
          layer.render(null);
        }}
      >
        <h2>{storeTitle}</h2>
        <div className="store-item">
          <img src="/mark.svg" alt="" />
          <span>{credits.toLocaleString('en')} credits</span>
          {price}
        </div>
        <p>{storeNote}</p>
        <form method="dialog">
          {storeChoices.map(({ choice, label }) => (
            <button key={choice} value={choice}>
              {label}
            </button>
          ))}
        </form>
      </dialog>,
    );
  });
}
