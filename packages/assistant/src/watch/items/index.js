export { describePriceList, presentWatchItem } from './priceListText.js';
