import { DomUtils } from 'htmlparser2';

const NON_CONTENT_TAGS = new Set(
  'title script style noscript template svg iframe object canvas video audio select textarea nav dialog marquee'.split(
    ' ',
  ),
);
const PAGE_FRAME_TAGS = new Set(['header', 'footer', 'aside']);
const NON_CONTENT_ROLE =
  /^(navigation|banner|contentinfo|complementary|search|(alert)?dialog|alert|menu(bar)?|timer|marquee)$/;
const HIDDEN_STYLE = /display:\s*none|visibility:\s*hidden|line-through/i;
const SCREEN_READER_NAME = /(^| )(sr-only|visually-?hidden|screen-reader-text|a-offscreen)( |$)/;
const FORMER_PRICE_NAME =
  /(old|was|former|compare(-at)?|strike|streich)-*(price|preis)|(price|preis)-+(old|alt|was|compare|before)\b|line-through|strikethrough|list-price-price|\b(uvp|rrp)\b/;
const CONSENT_NAME = /cookie|consent|gdpr|dsgvo|onetrust|usercentrics|borlabs|cmplz/;
const WIDGET_NAME =
  /\b(banners?|carousel|slider|slideshow|swiper|slick|splide|rotator|rotating|ticker|marquee|(promo|announcement|top|usp|info)-?bar|countdown|nav|navbar|navigation|(main|sub|mega|mobile)-?menu|breadcrumbs?|sidebar|newsletter|social|share|popup|modal|mini-?cart|related|upsells?|cross-?sell(s|ing)?|recommendations|recently-viewed|testimonials?|comments|ads?|advert|werbung|pagination|pager)\b|(^| )((site|page)-footer|site-header|menu)( |$)/;
// Classes such as "has-sidebar" or "tag-cookies" describe the content; they do not name a widget.
const MODIFIER_NAME = /(^| )(has|is|no|tag|category|product-(cat|tag))-\S+|\bwith(out)?-\S+|\bslider-+slide\b/g;
const MIN_FRAME_LINK_COUNT = 2;
const MIN_WRAPPER_ELEMENT_COUNT = 30;

export const isMainElement = ({ name, attribs }) => name === 'main' || attribs.role === 'main';

/** Returns the id and the classes of `element` in kebab case. */
export function getElementNames({ attribs }) {
  if (!attribs.id && !attribs.class) return '';
  const names = `${attribs.id ?? ''} ${attribs.class ?? ''}`.slice(0, 500);
  return names.replace(/(?<=[a-z])(?=[A-Z])|_/g, '-').toLowerCase();
}

function measureTextLength(node) {
  if (node.type === 'text') return node.data.trim().length;
  if (!node.children || NON_CONTENT_TAGS.has(node.name)) return 0;
  return (node.textLength ??= node.children.reduce((sum, child) => sum + measureTextLength(child), 0));
}

/** A card or an article may have a header and a footer of its own. */
function isPageFrame(element) {
  if (!PAGE_FRAME_TAGS.has(element.name) && !PAGE_FRAME_TAGS.has(element.attribs.id)) return false;
  if (element.name === 'aside') return !/price|product|buy/.test(getElementNames(element));
  const isNested = element.parent.attribs && element.parent.name !== 'body';
  const links = DomUtils.findAll(({ name }) => name === 'a' || name === 'nav', element.children);
  if (isNested && links.length < MIN_FRAME_LINK_COUNT) return false;
  for (let ancestor = element.parent; ancestor?.attribs && ancestor.name !== 'body'; ancestor = ancestor.parent) {
    if (/^(main|article|section|li)$/.test(ancestor.name) || /card|plan|item|teaser/.test(getElementNames(ancestor)))
      return false;
  }
  return true;
}

/** True for an element that is named like a widget but holds the page's content. */
function isContentWrapper(element, root, isConsentName) {
  const descendants = DomUtils.findAll(() => true, element.children);
  if (descendants.some(isMainElement)) return true;
  if (measureTextLength(element) < measureTextLength(root) * 0.6) return false;
  return (
    descendants.some(({ name }) => name === 'h1') || (!isConsentName && descendants.length >= MIN_WRAPPER_ELEMENT_COUNT)
  );
}

/** True for navigation, banners, consent dialogs, hidden text and struck-out prices within `root`. */
export function isBoilerplate(element, root) {
  const { name, attribs } = element;
  if (name === 'html' || name === 'body' || isMainElement(element)) return false;
  if (NON_CONTENT_TAGS.has(name) || /^(del|s|strike)$/.test(name) || isPageFrame(element)) return true;
  // An accordion keeps its heading in a button.
  if (name === 'button' && !('aria-expanded' in attribs)) return true;
  if (NON_CONTENT_ROLE.test(attribs.role ?? '')) return true;
  const names = getElementNames(element).replace(MODIFIER_NAME, ' ');
  if (SCREEN_READER_NAME.test(names) || FORMER_PRICE_NAME.test(names)) return true;
  const isPanel = attribs.role === 'tabpanel' || /\b(tab|accordion)\b/.test(names);
  const isHidden = !isPanel && ('hidden' in attribs || HIDDEN_STYLE.test(attribs.style ?? ''));
  const isConsentName = CONSENT_NAME.test(names);
  const isWidget = isConsentName || WIDGET_NAME.test(names) || attribs['aria-roledescription'] === 'carousel';
  return (isHidden || isWidget) && !isContentWrapper(element, root, isConsentName);
}
