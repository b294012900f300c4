import {findNearest, getDistanceMeters} from '../../osm/geometry.js';
import {foldText, listFoldedWords} from './names/foldText.js';
import {listAliases} from './names/listAliases.js';

const SAME_TOWN_RADIUS_METERS = 3000;

function isSameTown(town, {anchor, members}) {
  return (
    members.some(member => member.id === town.osmId) ||
    (getDistanceMeters(town, anchor) <= SAME_TOWN_RADIUS_METERS &&
      [town.name, ...town.aliases]
        .map(foldText)
        .includes(foldText(anchor.names.local)))
  );
}

/** The cities and towns of OSM that the editorial `storedTowns` lack, as rows for the towns table. */
export function selectOsmTowns(
  settlementClusters,
  {storedTowns, findMunicipalityCode},
) {
  const editorialTowns = storedTowns.filter(
    town => town.source === 'editorial',
  );
  const usedIds = new Set(storedTowns.map(town => town.id));

  function createTownId({id, names}) {
    const slug = listFoldedWords(names.local)
      .join('-')
      .replace(/[^a-z0-9-]/g, '');
    const townId = usedIds.has(slug) ? `${slug}-${id}` : slug;
    usedIds.add(townId);
    return townId;
  }

  const claimedTowns = new Set(editorialTowns);
  return settlementClusters
    .filter(({anchor}) => ['city', 'town'].includes(anchor.tags.place))
    .filter(cluster => !editorialTowns.some(town => isSameTown(town, cluster)))
    .map(cluster => {
      const {anchor, members} = cluster;
      const storedTown = storedTowns.find(
        town => !claimedTowns.has(town) && isSameTown(town, cluster),
      );
      claimedTowns.add(storedTown);
      return {
        id: storedTown?.id ?? createTownId(anchor),
        osmId: anchor.id,
        name: anchor.names.local,
        nameRu: anchor.names.ru,
        nameEn: anchor.names.en,
        aliases: listAliases(
          members.map(member => member.tags),
          anchor.names,
        ),
        lat: anchor.lat,
        lon: anchor.lon,
        municipalityCode:
          findMunicipalityCode(anchor) ??
          findNearest(anchor, editorialTowns)?.municipalityCode,
        isMunicipalSeat: false,
      };
    })
    .filter(town => town.municipalityCode);
}
