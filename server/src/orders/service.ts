export { eraseOrderDetails } from './erasure';
export { hasOrdersUnderWay } from './lists';
export { type OrderDraft, placeOrder } from './placing';
export { type OrderRow, reachOrder, type Reader } from './records';
export { applyRefundAnswer, sendRefundsOf } from './refunds';
export { findOrders, showOrders, showOrdersById } from './views';
