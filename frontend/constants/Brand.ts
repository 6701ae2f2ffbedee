export const PRODUCT_NAME = 'Smart Trainer Cycling';
