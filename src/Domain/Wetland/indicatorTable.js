// An indicator table is the items of a checklist in the template. docs/wetlands.md has the format.

const isInArea = ({ lrr, mlra, exceptMlra }, site) => {
  if (exceptMlra?.includes(site.mlra)) {
    return false;
  }
  return (
    (!lrr && !mlra) ||
    Boolean(lrr?.includes(site.lrr) || mlra?.includes(site.mlra))
  );
};

const listRegionListings = ({ listings = [] }, site) =>
  listings.filter(listing => listing.regions.includes(site.regionCode));

/** Returns the first of item's listings that applies at site. */
const findListing = (item, site) =>
  listRegionListings(item, site).find(
    listing =>
      (!listing.siteFlag || site[listing.siteFlag]) && isInArea(listing, site),
  );

/** Returns a listing of item that may apply once site has an LRR or an MLRA. */
export const findUnresolvedListing = (item, site) =>
  listRegionListings(item, site).find(
    listing => (listing.lrr && !site.lrr) || (listing.mlra && !site.mlra),
  );

export const findItem = (table, code) =>
  table.find(item => item.value === code) ?? { value: code, label: '' };

/** Returns the group of code at site, such as 'primary' or 'problematic', or else 'ignored'. */
export const getGroup = (table, code, site) =>
  findListing(findItem(table, code), site)?.group ?? 'ignored';

/** Returns those of codes that are in group at site, in table order. */
export const filterCodes = (table, codes, site, group) =>
  table
    .map(item => item.value)
    .filter(
      code => codes.includes(code) && getGroup(table, code, site) === group,
    );

/** Returns, for example, "F3 Depleted Matrix", in the wording of site's region. */
export const formatIndicator = (item, site) => {
  const label = listRegionListings(item, site)[0]?.label ?? item.label;
  return item.hasCode === false ? label : `${item.value} ${label}`;
};

/** Returns the checkboxes at site: the indicators that apply or may apply, and any that is checked. */
export const listIndicatorChoices = (table, site, checkedCodes) =>
  table.flatMap(item => {
    const listing =
      findListing(item, site) ?? findUnresolvedListing(item, site);
    if (!listing && !checkedCodes.includes(item.value)) {
      return [];
    }
    return {
      code: item.value,
      label: formatIndicator(item, site),
      group: listing?.group ?? 'ignored',
      note: listing?.notes?.[site.regionCode],
    };
  });
