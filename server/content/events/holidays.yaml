# State holidays and observances

- id: new-year
  kind: state_holiday
  title:
    ru: Новый год
    en: New Year
  description:
    ru: 1 и 2 января в Черногории не работают; если один из этих дней выпал на воскресенье, добавляется третий выходной. Большинство магазинов закрыто, поэтому продукты покупают 31 декабря. В Будве в эти дни идут концерты у стен Старого города.
    en: 1 and 2 January are days off, with a third added when either is a Sunday. Most shops close, so buy groceries on 31 December. Budva stages concerts outside its Old Town walls.
  recurrence:
    {type: fixed, start: 01-01, dayCount: 2, hasSundaySubstitute: true}
  participation: both
  sources:
    - https://github.com/vacanza/holidays
    - https://rthn.co.me/drzavni-praznik-njegosev-dan-13-novembar-neradni-dan/
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/

- id: labour-day
  kind: state_holiday
  title:
    ru: Праздник труда
    en: Labour Day
  description:
    ru: Первомай (Praznik rada) отмечают два дня, а если праздник задел воскресенье — три. Учреждения и большинство магазинов закрыты. Утром 1 мая в Перасте наряжают майское дерево, и примерно на эти же дни приходится карнавал в Будве.
    en: May Day (Praznik rada) lasts two days, or three when it includes a Sunday. Offices and most shops close. Perast decorates its May tree on the morning of 1 May, and Budva holds its carnival around the same days.
  recurrence:
    {type: fixed, start: 05-01, dayCount: 2, hasSundaySubstitute: true}
  participation: both
  sources:
    - https://github.com/vacanza/holidays
    - https://rthn.co.me/drzavni-praznik-njegosev-dan-13-novembar-neradni-dan/
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/

- id: independence-day
  kind: state_holiday
  title:
    ru: День независимости
    en: Independence Day
  description:
    ru: 'Годовщина референдума 21 мая 2006 года: за выход из союза с Сербией проголосовали 55,5% при пороге в 55%. Празднуют два дня, а если один из них воскресенье — три. Учреждения и большинство магазинов закрыты.'
    en: Marks the referendum of 21 May 2006, when 55.5% voted to leave the union with Serbia, just over the 55% required. It lasts two days, or three when one is a Sunday. Offices and most shops close.
  recurrence:
    {type: fixed, start: 05-21, dayCount: 2, hasSundaySubstitute: true}
  participation: both
  sources:
    - https://github.com/vacanza/holidays
    - https://rthn.co.me/drzavni-praznik-njegosev-dan-13-novembar-neradni-dan/
    - https://total-montenegro-news.com/news/5563-independence-day-14th-anniversary-of-restoration-of-state-sovereignty

- id: statehood-day
  kind: state_holiday
  title:
    ru: День государственности
    en: Statehood Day
  description:
    ru: 'У даты два повода: 13 июля 1878 года Берлинский конгресс признал независимость Черногории, а 13 июля 1941 года страна восстала против оккупантов. По всей стране идут концерты. Даже в разгар сезона большинство магазинов закрывается на два дня, а если один из них воскресенье — на три.'
    en: 'Two anniversaries share 13 July: the Congress of Berlin recognised Montenegro in 1878, and the country rose against its occupiers in 1941. There are concerts nationwide. Even at the height of the season most shops close for two days, or three when one is a Sunday.'
  recurrence:
    {type: fixed, start: 07-13, dayCount: 2, hasSundaySubstitute: true}
  participation: both
  sources:
    - https://github.com/vacanza/holidays
    - https://mina.news/vijesti-iz-crne-gore/neradni-dani-nedjelja-ponedjeljak-i-utorak/
    - http://www.kasakaru.com/statehood-day-in-montenegro/
    - https://www.national-day.com/national-day-of-montenegro.html

- id: ecological-state-day
  kind: observance
  title:
    ru: День экологического государства
    en: Ecological State Day
  description:
    ru: '20 сентября 1991 года парламент собрался под открытым небом в Жабляке и провозгласил Черногорию экологическим государством; теперь это записано в конституции. День памятный, но рабочий: всё открыто как обычно.'
    en: On 20 September 1991 parliament met in the open air at Žabljak and declared Montenegro an ecological state, a commitment now written into the constitution. It is a working day, and everything opens as usual.
  recurrence: {type: fixed, start: 09-20}
  participation: watch
  sources:
    - https://github.com/vacanza/holidays
    - https://www.montenegro.travel/vijesti/163

# No source confirms a Sunday substitute since this holiday was extended to two days.
- id: njegos-day
  kind: state_holiday
  title:
    ru: День Негоша
    en: Njegoš Day
  description:
    ru: Праздник черногорской культуры в день рождения Петра II Петровича-Негоша, правителя, митрополита и автора «Горного венца». 13 и 14 ноября учреждения и большинство магазинов закрыты. Если праздник выпал на воскресенье, уточните, не объявлен ли дополнительный выходной.
    en: The holiday of Montenegrin culture falls on the birthday of Petar II Petrović-Njegoš, prince-bishop and author of The Mountain Wreath. Offices and most shops close on 13 and 14 November. When it includes a Sunday, check whether an extra day off has been announced.
  recurrence: {type: fixed, start: 11-13, dayCount: 2}
  participation: watch
  sources:
    - https://github.com/vacanza/holidays
    - https://rthn.co.me/drzavni-praznik-njegosev-dan-13-novembar-neradni-dan/
    - https://radiotivat.com/2023/11/10/za-njegosev-dan-neradni-13-i-14-novembar/

# Religious holidays: days off for the members of each community

- id: orthodox-christmas
  kind: religious_holiday
  title:
    ru: Православное Рождество
    en: Orthodox Christmas
  description:
    ru: В сочельник 6 января (Badnji dan) сжигают бадняк — дубовые ветки — и молятся об удаче в новом году. 7 января идут на службу, а потом садятся за праздничный стол. У православных все три дня выходные.
    en: On Christmas Eve, 6 January (Badnji dan), oak branches called badnjak are burned with prayers for a good year. Church services and feasting follow on 7 January. Orthodox Christians have all three days off.
  recurrence: {type: fixed, start: 01-06, dayCount: 3}
  participation: both
  sources:
    - https://github.com/vacanza/holidays
    - https://www.lonelyplanet.com/montenegro/planning/month-by-month/a/nar/ff51852b-7338-4c66-88a6-bb8901b125a1/360151

- id: orthodox-easter
  kind: religious_holiday
  title:
    ru: Православная Пасха
    en: Orthodox Easter
  description:
    ru: Четыре дня от Страстной пятницы (Veliki petak) до пасхального понедельника; сама Пасха, по-местному Васкрс, — в воскресенье. Пятница и понедельник у православных выходные, поэтому часы работы лучше уточнять заранее.
    en: Four days from Good Friday (Veliki petak) to Easter Monday, with Easter itself, Vaskrs, on the Sunday. Orthodox Christians have the Friday and the Monday off, so check opening hours ahead.
  recurrence: {type: easter, church: orthodox, offsetDays: -2, dayCount: 4}
  participation: both
  sources:
    - https://github.com/vacanza/holidays

- id: catholic-easter
  kind: religious_holiday
  title:
    ru: Католическая Пасха
    en: Catholic Easter
  description:
    ru: Католики отмечают Пасху (Uskrs) по западному календарю и не работают в Страстную пятницу и пасхальный понедельник. Заметнее всего праздник в городах Боки с давней католической традицией — Которе и Тивате.
    en: Catholics keep Easter (Uskrs) by the Western calendar and have Good Friday and Easter Monday off. It is most visible in Kotor and Tivat, bay towns with a long Catholic tradition.
  recurrence: {type: easter, church: western, offsetDays: -2, dayCount: 4}
  participation: both
  sources:
    - https://github.com/vacanza/holidays
    - https://www.lonelyplanet.com/montenegro/planning/month-by-month/a/nar/ff51852b-7338-4c66-88a6-bb8901b125a1/360151

- id: all-saints-day
  kind: religious_holiday
  title:
    ru: День всех святых
    en: All Saints' Day
  description:
    ru: 'Католический праздник (Svi Sveti): верующие идут на мессу и навещают могилы родных. Выходной только у католиков, для остальных день рабочий.'
    en: On Svi Sveti Catholics attend Mass and visit family graves. It is a day off for Catholics only, and a working day for everyone else.
  recurrence: {type: fixed, start: 11-01}
  participation: watch
  sources:
    - https://github.com/vacanza/holidays

- id: catholic-christmas
  kind: religious_holiday
  title:
    ru: Католическое Рождество
    en: Catholic Christmas
  description:
    ru: Сочельник 24 декабря и два дня Рождества — выходные у католиков. Православное большинство празднует на 13 дней позже, так что почти вся страна в эти дни работает.
    en: Catholics have Christmas Eve and the two days of Christmas off. The Orthodox majority celebrates 13 days later, so most of the country is at work.
  recurrence: {type: fixed, start: 12-24, dayCount: 3}
  participation: both
  sources:
    - https://github.com/vacanza/holidays

- id: eid-al-fitr
  kind: religious_holiday
  title:
    ru: Ураза-байрам
    en: Eid al-Fitr
  description:
    ru: Праздник окончания поста в месяц Рамадан здесь называют Рамазанский байрам. У мусульман три выходных дня. Дата рассчитана по лунному календарю и может сдвинуться на день.
    en: The feast that ends the Ramadan fast is called Ramazanski bajram here. Muslims have three days off. The date is computed from the lunar calendar and can move by a day.
  recurrence: {type: islamic, month: 10, day: 1, dayCount: 3}
  participation: watch
  sources:
    - https://github.com/vacanza/holidays

- id: eid-al-adha
  kind: religious_holiday
  title:
    ru: Курбан-байрам
    en: Eid al-Adha
  description:
    ru: Праздник жертвоприношения (Kurbanski bajram) начинается утренней молитвой в мечетях. У мусульман три выходных дня. Дата рассчитана по лунному календарю и может сдвинуться на день.
    en: The Feast of Sacrifice (Kurbanski bajram) begins with morning prayers in the mosques. Muslims have three days off. The date is computed from the lunar calendar and can move by a day.
  recurrence: {type: islamic, month: 12, day: 10, dayCount: 3}
  participation: watch
  sources:
    - https://github.com/vacanza/holidays

- id: passover
  kind: religious_holiday
  title:
    ru: Песах
    en: Passover
  description:
    ru: Праздник в память об исходе из Египта начинается накануне вечером. Первые два дня — выходные для иудеев; для остальных они рабочие.
    en: The commemoration of the Exodus begins on the previous evening. Its first two days are days off for the Jewish community, and working days for everyone else.
  recurrence: {type: hebrew, month: Nisan, day: 15, dayCount: 2}
  participation: watch
  sources:
    - https://github.com/vacanza/holidays

- id: yom-kippur
  kind: religious_holiday
  title:
    ru: Йом-Кипур
    en: Yom Kippur
  description:
    ru: 'День искупления: пост и молитва от заката накануне до следующего вечера. Иудеям в Черногории положены два выходных; для остальных это рабочие дни.'
    en: The Day of Atonement is spent in fasting and prayer from sunset on the eve until the next nightfall. The Jewish community has two days off; for everyone else they are working days.
  recurrence: {type: hebrew, month: Tishri, day: 10, dayCount: 2}
  participation: watch
  sources:
    - https://github.com/vacanza/holidays
