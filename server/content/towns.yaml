# Node ids and coordinates: © OpenStreetMap contributors, ODbL 1.0.
# Elevations are approximate and serve only to correct the climate normals.

# Municipal seats

- id: andrijevica
  osmId: osm-node-335730547
  name: {ru: Андриевица, en: Andrijevica, local: Andrijevica}
  aliases: [Андријевица]
  municipality: ME-01
  seat: true
  lat: 42.73396
  lon: 19.79179
  elevation: 740
  station: bijelo-polje

- id: bar
  osmId: osm-node-49875186
  name: {ru: Бар, en: Bar, local: Bar}
  aliases: [Tivar, Antivari]
  municipality: ME-02
  seat: true
  lat: 42.09797
  lon: 19.09545
  elevation: 10
  station: bar

- id: berane
  osmId: osm-node-320443766
  name: {ru: Беране, en: Berane, local: Berane}
  aliases: [Ivangrad, Иванград]
  municipality: ME-03
  seat: true
  lat: 42.84358
  lon: 19.87287
  elevation: 680
  station: bijelo-polje

- id: bijelo-polje
  osmId: osm-node-313119774
  name: {ru: Биело-Поле, en: Bijelo Polje, local: Bijelo Polje}
  aliases: [Бијело Поље, Бело-Поле]
  municipality: ME-04
  seat: true
  lat: 43.03416
  lon: 19.74736
  elevation: 578
  station: bijelo-polje

- id: budva
  osmId: osm-node-36258939
  name: {ru: Будва, en: Budva, local: Budva}
  municipality: ME-05
  seat: true
  lat: 42.28857
  lon: 18.84195
  elevation: 10
  station: bar

- id: cetinje
  osmId: osm-node-255351379
  name: {ru: Цетине, en: Cetinje, local: Cetinje}
  aliases: [Цетиње, Цетинье]
  municipality: ME-06
  seat: true
  lat: 42.38963
  lon: 18.92461
  elevation: 650
  station: niksic

- id: danilovgrad
  osmId: osm-node-426878932
  name: {ru: Даниловград, en: Danilovgrad, local: Danilovgrad}
  municipality: ME-07
  seat: true
  lat: 42.55241
  lon: 19.1053
  elevation: 50
  station: podgorica

- id: golubovci
  osmId: osm-node-1927167868
  name: {ru: Голубовцы, en: Golubovci, local: Golubovci}
  aliases: [Голубовци, Zeta, Зета]
  municipality: ME-25
  seat: true
  lat: 42.33389
  lon: 19.2363
  elevation: 20
  station: podgorica

- id: gusinje
  osmId: osm-node-1927167879
  name: {ru: Гусине, en: Gusinje, local: Gusinje}
  aliases: [Гусиње, Gucia, Гусинье]
  municipality: ME-22
  seat: true
  lat: 42.56377
  lon: 19.83325
  elevation: 920
  station: kolasin

- id: herceg-novi
  osmId: osm-node-123858919
  name: {ru: Херцег-Нови, en: Herceg Novi, local: Herceg Novi}
  aliases: [Герцег-Нови, Castelnuovo]
  municipality: ME-08
  seat: true
  lat: 42.45176
  lon: 18.53675
  elevation: 30
  station: herceg-novi

- id: kolasin
  osmId: osm-node-289905750
  name: {ru: Колашин, en: Kolašin, local: Kolašin}
  municipality: ME-09
  seat: true
  lat: 42.82384
  lon: 19.5218
  elevation: 950
  station: kolasin

- id: kotor
  osmId: osm-node-29052086
  name: {ru: Котор, en: Kotor, local: Kotor}
  aliases: [Cattaro]
  municipality: ME-10
  seat: true
  lat: 42.42492
  lon: 18.77133
  elevation: 10
  station: herceg-novi

- id: mojkovac
  osmId: osm-node-313120480
  name: {ru: Мойковац, en: Mojkovac, local: Mojkovac}
  aliases: [Мојковац]
  municipality: ME-11
  seat: true
  lat: 42.96249
  lon: 19.57999
  elevation: 830
  station: kolasin

- id: niksic
  osmId: osm-node-255351703
  name: {ru: Никшич, en: Nikšić, local: Nikšić}
  aliases: [Никшић]
  municipality: ME-12
  seat: true
  lat: 42.77394
  lon: 18.94881
  elevation: 640
  station: niksic

- id: petnjica
  osmId: osm-node-338462696
  name: {ru: Петница, en: Petnjica, local: Petnjica}
  aliases: [Петњица]
  municipality: ME-23
  seat: true
  lat: 42.90908
  lon: 19.96374
  elevation: 851
  station: bijelo-polje

- id: plav
  osmId: osm-node-335731660
  name: {ru: Плав, en: Plav, local: Plav}
  aliases: [Plava]
  municipality: ME-13
  seat: true
  lat: 42.5969
  lon: 19.94418
  elevation: 950
  station: kolasin

- id: pljevlja
  osmId: osm-node-292101644
  name: {ru: Плевля, en: Pljevlja, local: Pljevlja}
  aliases: [Пљевља]
  municipality: ME-14
  seat: true
  lat: 43.35656
  lon: 19.35847
  elevation: 770
  station: pljevlja

- id: pluzine
  osmId: osm-node-255352645
  name: {ru: Плужине, en: Plužine, local: Plužine}
  municipality: ME-15
  seat: true
  lat: 43.15623
  lon: 18.84522
  elevation: 740
  station: kolasin

- id: podgorica
  osmId: osm-node-123860883
  name: {ru: Подгорица, en: Podgorica, local: Podgorica}
  aliases: [Titograd, Титоград]
  municipality: ME-16
  seat: true
  lat: 42.44152
  lon: 19.26211
  elevation: 48
  station: podgorica

- id: rozaje
  osmId: osm-node-307861977
  name: {ru: Рожае, en: Rožaje, local: Rožaje}
  aliases: [Рожаје, Rozhajë]
  municipality: ME-17
  seat: true
  lat: 42.84332
  lon: 20.16797
  elevation: 1010
  station: bijelo-polje

- id: savnik
  osmId: osm-node-717568839
  name: {ru: Шавник, en: Šavnik, local: Šavnik}
  municipality: ME-18
  seat: true
  lat: 42.9572
  lon: 19.0946
  elevation: 840
  station: kolasin

- id: tivat
  osmId: osm-node-308687242
  name: {ru: Тиват, en: Tivat, local: Tivat}
  municipality: ME-19
  seat: true
  lat: 42.43038
  lon: 18.69881
  elevation: 10
  station: herceg-novi

- id: tuzi
  osmId: osm-node-1693756765
  name: {ru: Тузи, en: Tuzi, local: Tuzi}
  aliases: [Tuz]
  municipality: ME-24
  seat: true
  lat: 42.36615
  lon: 19.33009
  elevation: 40
  station: podgorica

- id: ulcinj
  osmId: osm-node-192271967
  name: {ru: Улцинь, en: Ulcinj, local: Ulcinj}
  aliases: [Улцињ, Ulqin, Ульцинь]
  municipality: ME-20
  seat: true
  lat: 41.92601
  lon: 19.20556
  elevation: 30
  station: ulcinj

- id: zabljak
  osmId: osm-node-289851953
  name: {ru: Жабляк, en: Žabljak, local: Žabljak}
  aliases: [Жабљак]
  municipality: ME-21
  seat: true
  lat: 43.15505
  lon: 19.12087
  elevation: 1450
  station: zabljak

# Resorts and traveller bases

- id: becici
  osmId: osm-node-312400297
  name: {ru: Бечичи, en: Bečići, local: Bečići}
  aliases: [Бечићи]
  municipality: ME-05
  lat: 42.28383
  lon: 18.87253
  elevation: 20
  station: bar

- id: bijela
  osmId: osm-node-255260894
  name: {ru: Биела, en: Bijela, local: Bijela}
  aliases: [Бијела, Бьела]
  municipality: ME-08
  lat: 42.45443
  lon: 18.65423
  elevation: 10
  station: herceg-novi

- id: canj
  osmId: osm-node-705470558
  name: {ru: Чань, en: Čanj, local: Čanj}
  aliases: [Чањ]
  municipality: ME-02
  lat: 42.16361
  lon: 18.99799
  elevation: 20
  station: bar

- id: djenovici
  osmId: osm-node-428001759
  name: {ru: Дженовичи, en: Đenovići, local: Đenovići}
  aliases: [Ђеновићи, Djenovići]
  municipality: ME-08
  lat: 42.43764
  lon: 18.6091
  elevation: 10
  station: herceg-novi

- id: dobra-voda
  osmId: osm-node-307926115
  name: {ru: Добра-Вода, en: Dobra Voda, local: Dobra Voda}
  aliases: [Dobre Vode, Добрые Воды]
  municipality: ME-02
  lat: 42.05106
  lon: 19.14626
  elevation: 100
  station: bar

- id: dobrota
  osmId: osm-node-705026141
  name: {ru: Доброта, en: Dobrota, local: Dobrota}
  municipality: ME-10
  lat: 42.45624
  lon: 18.76696
  elevation: 20
  station: herceg-novi

- id: donji-stoj
  osmId: osm-node-1339711233
  name: {ru: Дони-Штой, en: Donji Štoj, local: Donji Štoj}
  aliases: [Доњи Штој, Shtoji i Poshtëm, Доньи-Штой]
  municipality: ME-20
  lat: 41.90618
  lon: 19.3016
  elevation: 5
  station: ulcinj

- id: igalo
  osmId: osm-node-1435479087
  name: {ru: Игало, en: Igalo, local: Igalo}
  municipality: ME-08
  lat: 42.45873
  lon: 18.51067
  elevation: 10
  station: herceg-novi

- id: krasici
  osmId: osm-node-777905425
  name: {ru: Крашичи, en: Krašići, local: Krašići}
  aliases: [Крашићи]
  municipality: ME-19
  lat: 42.41176
  lon: 18.64167
  elevation: 20
  station: herceg-novi

- id: kumbor
  osmId: osm-node-428001754
  name: {ru: Кумбор, en: Kumbor, local: Kumbor}
  municipality: ME-08
  lat: 42.44036
  lon: 18.58767
  elevation: 30
  station: herceg-novi

- id: morinj
  osmId: osm-node-425486170
  name: {ru: Моринь, en: Morinj, local: Morinj}
  aliases: [Морињ]
  municipality: ME-10
  lat: 42.48917
  lon: 18.6481
  elevation: 10
  station: herceg-novi

- id: njegusi
  osmId: osm-node-421706430
  name: {ru: Негуши, en: Njeguši, local: Njeguši}
  aliases: [Његуши, Ньегуши]
  municipality: ME-06
  lat: 42.4313
  lon: 18.82477
  elevation: 870
  station: niksic

- id: perast
  osmId: osm-node-48069998
  name: {ru: Пераст, en: Perast, local: Perast}
  municipality: ME-10
  lat: 42.48627
  lon: 18.69886
  elevation: 10
  station: herceg-novi

- id: petrovac
  osmId: osm-node-705456583
  name: {ru: Петровац, en: Petrovac, local: Petrovac}
  aliases: [Петровац на Мору, Petrovac na Moru]
  municipality: ME-05
  lat: 42.20684
  lon: 18.94282
  elevation: 20
  station: bar

- id: prcanj
  osmId: osm-node-705225047
  name: {ru: Прчань, en: Prčanj, local: Prčanj}
  aliases: [Прчањ]
  municipality: ME-10
  lat: 42.449
  lon: 18.75307
  elevation: 10
  station: herceg-novi

- id: przno
  osmId: osm-node-422842824
  name: {ru: Пржно, en: Pržno, local: Pržno}
  municipality: ME-05
  lat: 42.26811
  lon: 18.89381
  elevation: 20
  station: bar

- id: radovici
  osmId: osm-node-454398626
  name: {ru: Радовичи, en: Radovići, local: Radovići}
  aliases: [Радовићи]
  municipality: ME-19
  lat: 42.39643
  lon: 18.67139
  elevation: 70
  station: herceg-novi

- id: rafailovici
  osmId: osm-node-777940096
  name: {ru: Рафаиловичи, en: Rafailovići, local: Rafailovići}
  aliases: [Рафаиловићи]
  municipality: ME-05
  lat: 42.28066
  lon: 18.88269
  elevation: 20
  station: bar

- id: rijeka-crnojevica
  osmId: osm-node-529467160
  name: {ru: Риека-Црноевича, en: Rijeka Crnojevića, local: Rijeka Crnojevića}
  aliases: [Ријека Црнојевића, Река Црноевича]
  municipality: ME-06
  lat: 42.35635
  lon: 19.02265
  elevation: 20
  station: podgorica

- id: risan
  osmId: osm-node-425487395
  name: {ru: Рисан, en: Risan, local: Risan}
  municipality: ME-10
  lat: 42.51498
  lon: 18.69556
  elevation: 10
  station: herceg-novi

- id: stari-bar
  osmId: osm-node-421275620
  name: {ru: Старый Бар, en: Stari Bar, local: Stari Bar}
  aliases: [Стари Бар, Old Bar, Стари-Бар]
  municipality: ME-02
  lat: 42.09394
  lon: 19.13384
  elevation: 140
  station: bar

- id: sutomore
  osmId: osm-node-705473322
  name: {ru: Сутоморе, en: Sutomore, local: Sutomore}
  municipality: ME-02
  lat: 42.14267
  lon: 19.04299
  elevation: 20
  station: bar

- id: sveti-stefan
  osmId: osm-node-422867965
  name: {ru: Свети-Стефан, en: Sveti Stefan, local: Sveti Stefan}
  aliases: [Святой Стефан]
  municipality: ME-05
  lat: 42.25565
  lon: 18.89695
  elevation: 20
  station: bar

- id: virpazar
  osmId: osm-node-192272840
  name: {ru: Вирпазар, en: Virpazar, local: Virpazar}
  municipality: ME-02
  lat: 42.24627
  lon: 19.09061
  elevation: 10
  station: podgorica
