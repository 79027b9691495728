import type {Glyph} from '../../ui/GlyphTile';

/** Stands in for the image of an offer that has none. */
export const OFFER_GLYPH: Glyph = {icon: 'pricetag', tone: 'primary'};
