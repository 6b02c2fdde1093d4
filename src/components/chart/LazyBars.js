// On a phone the charts library is already on the device. Only the web twin has to fetch it.
export { Bars as LazyBars } from './Bars';
