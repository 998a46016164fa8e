export { Bob } from './Bob'
export { Confetti } from './Confetti'
export { PopIn } from './PopIn'
export { Rays } from './Rays'
