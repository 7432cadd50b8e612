export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32};

export const fontSize = {title: 22, body: 17, detail: 15, caption: 13};

/** Text that does not scroll stops growing here, or it would fill the screen. */
export const MAX_PINNED_FONT_SIZE = 24;

export const radius = {card: 12, field: 8, round: 999};

export const TOUCH_TARGET = 48;

export const MAX_CONTENT_WIDTH = 680;
