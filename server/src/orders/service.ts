// What the floors above may use.
export { applyRefundAnswer, sendRefundsOf } from './card-refunds';
export { eraseOrderDetails } from './erasure';
export { hasOrdersUnderWay, orderIdsOf } from './lists';
export { type OrderDraft, placeOrder } from './placing';
export { findOrders, type OrderRow, reachOrder, type Reader } from './records';
export { showOrdersById } from './views';
