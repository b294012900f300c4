openapi: 3.0.3
info:
  title: Putokaz API
  version: 1.0.0
  description: |
    The whole contract between the server and the app. There are no accounts.

    `guide.zip` holds `guide.json` (the `Guide` schema) and the files that its
    `photos` list. A map pack is a zip of uncompressed `{z}/{x}/{y}.png`
    entries: 512 px Web Mercator tiles, drawn to be shown at 256 dp.

    Calendar dates and opening hours are in the Europe/Podgorica time zone.
servers:
  - url: /
paths:
  /health:
    head:
      operationId: checkHealth
      summary: Connectivity check. It does not query the database.
      responses:
        '204':
          description: The server is reachable.
  /manifest:
    get:
      operationId: getManifest
      summary: The current version of every downloadable file.
      responses:
        '200':
          description: The manifest.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Manifest'}
        default: {$ref: '#/components/responses/Error'}
  /files/{fileName}:
    get:
      operationId: getFile
      summary: An immutable published file, with no redirect or content encoding.
      parameters:
        - name: fileName
          in: path
          required: true
          schema: {type: string, pattern: '^[a-z]+-[0-9a-f]{64}\.zip$'}
        - name: range
          in: header
          schema: {type: string}
      responses:
        '200':
          description: The whole file.
          content:
            application/zip:
              schema: {type: string, format: binary}
        '206':
          description: The requested byte range.
          content:
            application/zip:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /places/{id}/reviews:
    parameters:
      - name: id
        in: path
        required: true
        schema: {$ref: '#/components/schemas/PlaceId'}
    get:
      operationId: listReviews
      summary: The approved reviews of a place, newest first. An unknown place has none.
      parameters:
        - name: limit
          in: query
          schema: {type: integer, minimum: 1, maximum: 20, default: 20}
      responses:
        '200':
          description: The reviews.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/Review'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: submitReview
      summary: Submit a review for moderation. Repeating an `id` stores nothing more.
      description: |
        A place that is not a listed `food` place gives 404. Control characters
        and surrounding white space are removed from `text` and `author`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewSubmission'}
      responses:
        '202':
          description: The review is stored.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewStatus'}
        default: {$ref: '#/components/responses/Error'}
  /reviews/{id}/status:
    get:
      operationId: getReviewStatus
      summary: The moderation status of a submitted review.
      parameters:
        - name: id
          in: path
          required: true
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewStatus'}
        default: {$ref: '#/components/responses/Error'}
  /forecast:
    get:
      operationId: getForecast
      summary: Seven daily rows for one town, starting today.
      parameters:
        - name: townId
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Slug'}
      responses:
        '200':
          description: The rows.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Forecast'}
        default: {$ref: '#/components/responses/Error'}
  /forecasts:
    get:
      operationId: listForecasts
      summary: The forecast of every town that has climate normals, in one response.
      responses:
        '200':
          description: One entry per town.
          content:
            application/json:
              schema:
                type: array
                items: {$ref: '#/components/schemas/TownForecast'}
        default: {$ref: '#/components/responses/Error'}
  /ad:
    get:
      operationId: getAd
      summary: One current campaign. `townId` and `category` are sent only with consent.
      parameters:
        - name: language
          in: query
          required: true
          schema: {type: string, enum: [ru, en]}
        - name: townId
          in: query
          schema: {$ref: '#/components/schemas/Slug'}
        - name: category
          in: query
          schema: {$ref: '#/components/schemas/Category'}
      responses:
        '200':
          description: The banner.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Ad'}
        '204':
          description: No campaign is running.
        default: {$ref: '#/components/responses/Error'}
components:
  responses:
    Error:
      description: |
        404 `not_found`, 413 `payload_too_large`, 416 `range_not_satisfiable`,
        429 `rate_limited`, 500 `internal_error` or 503 `database_unavailable`.
        400 and every other 4xx status have the code `invalid_request`.
      content:
        application/json:
          schema:
            type: object
            required: [code, message]
            properties:
              code: {type: string}
              message: {type: string}
  schemas:
    Slug: {type: string, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$', maxLength: 100}
    PlaceId:
      type: string
      pattern: '^(osm-(node|way|relation)-[0-9]+|putokaz(-[a-z0-9]+)+)$'
      maxLength: 120
    RegionId: {type: string, enum: [coast, central, north]}
    Category:
      type: string
      enum:
        [sight, food, atm, exchange, payment_terminal, pharmacy, wifi, other]
    Subcategory:
      type: string
      description: Listed in the order of their categories.
      # prettier-ignore
      enum: [
        old_town, town, fortress, palace, monastery, church, mosque, museum, monument,
        archaeological_site, bridge, landmark, viewpoint, beach, island, bay, lake, river,
        waterfall, spring, canyon, valley, cave, peak, national_park, nature_reserve, park,
        marina, scenic_route, winery, ski_resort, cable_car,
        restaurant, cafe, bar, fast_food, bakery, ice_cream,
        atm,
        bank, exchange_office,
        payment_terminal,
        pharmacy,
        hotspot, library,
        hospital, clinic, dentist, police, fuel, supermarket, market, bus_station, train_station,
        airport, ferry, taxi, car_rental, parking, toilets, tourist_office, post, settlement]

    Artifact:
      type: object
      required:
        [version, formatVersion, sizeBytes, unpackedSizeBytes, sha256, url]
      properties:
        version:
          {
            type: integer,
            minimum: 1,
            description: Rises only when the bytes change.,
          }
        formatVersion: {type: integer, minimum: 1}
        sizeBytes: {type: integer, minimum: 1}
        unpackedSizeBytes: {type: integer, minimum: 1}
        sha256: {type: string, pattern: '^[0-9a-f]{64}$'}
        url:
          {
            type: string,
            description: 'A path to append to the API base URL: `/files/…`.',
          }
    Region:
      allOf:
        - $ref: '#/components/schemas/Artifact'
        - type: object
          required: [id, name, bbox, outline, minZoom, maxZoom, nativeZooms]
          properties:
            id: {$ref: '#/components/schemas/RegionId'}
            name: {type: string}
            bbox:
              description: West, south, east and north of the region's own municipalities.
              type: array
              minItems: 4
              maxItems: 4
              items: {type: number}
            outline:
              description: A simplified ring of `[lon, lat]` points around the region.
              type: array
              items:
                {type: array, minItems: 2, maxItems: 2, items: {type: number}}
            minZoom: {type: integer}
            maxZoom: {type: integer}
            nativeZooms:
              description: |
                The highest zoom of each level of detail, ascending. The first
                level covers the whole country and is the same in every pack;
                each later one covers less. A map needs one overlay per level.
              type: array
              minItems: 1
              items: {type: integer}
    Manifest:
      type: object
      required: [bundle, regions]
      properties:
        bundle:
          description: Null until the guide is first published.
          type: object
          nullable: true
          required:
            [version, formatVersion, sizeBytes, unpackedSizeBytes, sha256, url]
          properties:
            version: {$ref: '#/components/schemas/Artifact/properties/version'}
            formatVersion: {type: integer, minimum: 1}
            sizeBytes: {type: integer, minimum: 1}
            unpackedSizeBytes: {type: integer, minimum: 1}
            sha256: {$ref: '#/components/schemas/Artifact/properties/sha256'}
            url: {$ref: '#/components/schemas/Artifact/properties/url'}
        regions:
          type: array
          items: {$ref: '#/components/schemas/Region'}

    Review:
      type: object
      required: [id, text, author, createdAt, score]
      properties:
        id: {type: string}
        text:
          {type: string, description: Empty when the author gave only a score.}
        author: {type: string, description: 'Initials, or empty.'}
        createdAt: {type: string, format: date-time}
        score: {type: integer, minimum: 1, maximum: 10}
    ReviewSubmission:
      type: object
      additionalProperties: false
      required: [id, score]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: Generated for this review alone.,
          }
        score: {type: integer, minimum: 1, maximum: 10}
        priceLevel: {type: integer, minimum: 1, maximum: 4, nullable: true}
        text: {type: string, maxLength: 1000}
        author: {type: string, maxLength: 5}
    ReviewStatus:
      type: object
      required: [id, status]
      properties:
        id: {type: string}
        status: {type: string, enum: [pending, approved, rejected]}

    Forecast:
      type: array
      minItems: 7
      maxItems: 7
      items: {$ref: '#/components/schemas/ForecastRow'}
    ForecastRow:
      type: object
      required: [date, tMax, tMin, weatherCode, precipProb, source]
      properties:
        date: {type: string, format: date}
        tMax: {type: number}
        tMin: {type: number}
        weatherCode:
          {
            type: integer,
            minimum: 0,
            maximum: 99,
            description: WMO weather code.,
          }
        precipProb: {type: integer, minimum: 0, maximum: 100}
        source:
          type: string
          enum: [climate, forecast]
          description: |
            `climate` is interpolated from the town's `ClimateNormals`;
            `forecast` was imported by the operator.
    TownForecast:
      type: object
      required: [townId, rows]
      properties:
        townId: {$ref: '#/components/schemas/Slug'}
        rows: {$ref: '#/components/schemas/Forecast'}

    Ad:
      type: object
      required: [id, text, url]
      properties:
        id: {type: string}
        text: {type: string}
        url: {type: string, pattern: '^https://'}

    Guide:
      description: The content of `guide.json`.
      type: object
      required:
        [
          formatVersion,
          places,
          towns,
          events,
          reviews,
          photos,
          climateNormals,
          practicalFacts,
        ]
      properties:
        formatVersion: {type: integer, enum: [1]}
        places: {type: array, items: {$ref: '#/components/schemas/Place'}}
        towns: {type: array, items: {$ref: '#/components/schemas/Town'}}
        events: {type: array, items: {$ref: '#/components/schemas/Event'}}
        reviews:
          description: The 20 most recent approved reviews of each place.
          type: array
          items:
            allOf:
              - $ref: '#/components/schemas/Review'
              - type: object
                required: [placeId]
                properties:
                  placeId: {$ref: '#/components/schemas/PlaceId'}
        photos: {type: array, items: {$ref: '#/components/schemas/Photo'}}
        climateNormals:
          {type: array, items: {$ref: '#/components/schemas/ClimateNormals'}}
        practicalFacts:
          {type: array, items: {$ref: '#/components/schemas/PracticalFact'}}
    Place:
      description: |
        The app adds `bundleVersion` on installation: inside the file it would
        change the bytes that the version is derived from.
      type: object
      # prettier-ignore
      required: [
        id, category, subcategory, nameRu, nameEn, nameLocal, aliases, descRu, descEn, factsRu,
        factsEn, tipRu, tipEn, lat, lon, townId, address, phone, website, hours, openingSchedule,
        hasWifi, acceptsCards, isFeatured, prominence, priceLevel, rating, ratingCount, venueRef,
        photoPaths]
      properties:
        id: {$ref: '#/components/schemas/PlaceId'}
        category: {$ref: '#/components/schemas/Category'}
        subcategory: {$ref: '#/components/schemas/Subcategory'}
        nameRu: {type: string, minLength: 1}
        nameEn: {type: string, minLength: 1}
        nameLocal: {type: string, minLength: 1, description: In Latin script.}
        aliases: {type: array, items: {type: string}}
        descRu: {type: string, description: Empty when there is none.}
        descEn: {type: string}
        factsRu: {type: array, items: {type: string}}
        factsEn: {type: array, items: {type: string}}
        tipRu: {type: string}
        tipEn: {type: string}
        lat: {type: number}
        lon: {type: number}
        townId: {$ref: '#/components/schemas/Slug'}
        address:
          type: string
          description: Street and village or suburb, without the town. May be empty.
        phone: {type: string, nullable: true, description: One number.}
        website: {type: string, nullable: true, pattern: '^https?://'}
        hours: {type: string, nullable: true, description: The source text.}
        openingSchedule: {$ref: '#/components/schemas/OpeningSchedule'}
        hasWifi: {type: boolean}
        acceptsCards: {type: boolean, nullable: true}
        isFeatured: {type: boolean}
        prominence:
          type: integer
          minimum: 0
          maximum: 3
          description: |
            3: a featured sight or a municipal seat. 2: another editorial sight
            or town. 1: a village, a transport hub, a hospital or a sight with
            a Wikidata item. 0: everything else.
        priceLevel: {type: integer, minimum: 1, maximum: 4, nullable: true}
        rating: {type: number, minimum: 0, maximum: 10, nullable: true}
        ratingCount: {type: integer, minimum: 0}
        venueRef:
          type: string
          nullable: true
          description: The id to request reviews with. Null unless the category is `food`.
        photoPaths:
          {
            type: array,
            items: {type: string},
            description: The first is the cover.,
          }
    OpeningSchedule:
      description: Null when the hours are absent or do not compile.
      type: object
      nullable: true
      required: [seasons]
      properties:
        seasons:
          description: Disjoint date ranges. A date in no season has unknown hours.
          type: array
          items: {$ref: '#/components/schemas/OpeningSeason'}
        uncertainSeasons:
          description: |
            Disjoint date ranges whose intervals are the parts of a day with
            unknown hours, such as the night after the open end of `08:00-22:00+`.
            An interval of `seasons` takes precedence. Absent when there are none.
          type: array
          minItems: 1
          items: {$ref: '#/components/schemas/OpeningSeason'}
    OpeningSeason:
      type: object
      required: [start, end, days]
      properties:
        start:
          type: string
          pattern: '^\d\d-\d\d$'
          description: MM-DD, inclusive.
        end:
          type: string
          pattern: '^\d\d-\d\d$'
          description: Inclusive and not before `start`.
        days:
          description: Monday to Sunday.
          type: array
          minItems: 7
          maxItems: 7
          items: {$ref: '#/components/schemas/OpeningIntervals'}
        holiday:
          description: Replaces the weekday on a state holiday. Absent when the hours have no such rule.
          allOf:
            - $ref: '#/components/schemas/OpeningIntervals'
    OpeningIntervals:
      description: |
        Ascending `[openMinute, closeMinute]` pairs counted from the day's
        midnight; `closeMinute` exceeds 1440 when the place closes the next day.
        Empty means closed all day, and null means unknown.
      type: array
      nullable: true
      items:
        {
          type: array,
          minItems: 2,
          maxItems: 2,
          items: {type: integer, minimum: 0, maximum: 2880},
        }
    Town:
      type: object
      required:
        [id, name, nameRu, nameEn, aliases, lat, lon, regionId, isMunicipalSeat]
      properties:
        id: {$ref: '#/components/schemas/Slug'}
        name: {type: string, description: The local name in Latin script.}
        nameRu: {type: string}
        nameEn: {type: string}
        aliases: {type: array, items: {type: string}}
        lat: {type: number}
        lon: {type: number}
        regionId: {$ref: '#/components/schemas/RegionId'}
        isMunicipalSeat: {type: boolean}
    Event:
      description: One occurrence.
      type: object
      # prettier-ignore
      required: [
        id, kind, titleRu, titleEn, descRu, descEn, startDate, endDate, approximateDateRu,
        approximateDateEn, town, townId, placeId, lat, lon, participation, isNationalHoliday]
      properties:
        id: {type: string}
        kind:
          {
            type: string,
            enum: [state_holiday, religious_holiday, observance, festival],
          }
        titleRu: {type: string, minLength: 1}
        titleEn: {type: string, minLength: 1}
        descRu: {type: string}
        descEn: {type: string}
        startDate: {type: string, format: date}
        endDate: {type: string, format: date}
        approximateDateRu: {type: string, nullable: true}
        approximateDateEn:
          type: string
          nullable: true
          description: |
            Such as "usually mid-July". When set, `startDate` and `endDate` only
            bound the customary period and must not be shown as days.
        town:
          {
            type: string,
            description: The local name; empty for a nationwide event.,
          }
        townId: {type: string, nullable: true}
        placeId: {type: string, nullable: true}
        lat: {type: number, nullable: true}
        lon: {type: number, nullable: true}
        participation: {type: string, enum: [join, watch, both]}
        isNationalHoliday:
          {type: boolean, description: True for `state_holiday` only.}
    Photo:
      type: object
      required: [path, thumbnailPath, author, licence]
      properties:
        path:
          {
            type: string,
            description: 'Relative to the bundle root: `photos/….jpg`.',
          }
        thumbnailPath: {type: string}
        author: {type: string}
        licence: {type: string}
    ClimateNormals:
      description: The 1991–2020 normals of a station, corrected to the town's elevation.
      type: object
      required:
        [townId, stationNameRu, stationNameEn, isElevationCorrected, months]
      properties:
        townId: {$ref: '#/components/schemas/Slug'}
        stationNameRu: {type: string}
        stationNameEn: {type: string}
        isElevationCorrected: {type: boolean}
        months:
          description: January to December.
          type: array
          minItems: 12
          maxItems: 12
          items:
            type: object
            required: [tMax, tMin, precipDays, precipMm]
            properties:
              tMax: {type: number}
              tMin: {type: number}
              precipDays: {type: number, description: Days with at least 1 mm.}
              precipMm: {type: number}
    PracticalFact:
      type: object
      required: [id, titleRu, titleEn, textRu, textEn, checkedOn]
      properties:
        id:
          {
            type: string,
            description: '`registration`, `tourist-tax`, `sunday-closing`, `money`, `water`, `plugs` or another slug.',
          }
        titleRu: {type: string}
        titleEn: {type: string}
        textRu: {type: string}
        textEn: {type: string}
        checkedOn: {type: string, format: date}
