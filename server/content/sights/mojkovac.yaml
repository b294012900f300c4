- id: osm-node-782323695
  subcategory: monastery
  lat: 43.02784
  lon: 19.40084
  town: mojkovac
  name:
    ru: Монастырь Добриловина
    en: Dobrilovina Monastery
    local: Manastir Dobrilovina
  aliases:
    - Добриловина
    - Монастырь Святого Георгия
    - Manastir Svetog Đorđa
    - Манастир Добриловина
  description:
    ru: >-
      Маленькая церковь под деревянной кровлей стоит на лугу у входа в каньон
      Тары. Её много раз разоряли и каждый раз восстанавливали, а внутри ещё
      видны поблёкшие старые фрески.
    en: >-
      A small church with a wooden roof stands in a meadow at the entrance to
      the Tara canyon. It has been sacked many times and restored after each,
      and faded old frescoes can still be seen inside.
  facts:
    - ru: Церковь Святого Георгия построена в 1609 году и расписана к 1613-му.
      en: St George’s was built in 1609 and painted by 1613.
    - ru: Рядом растёт заповедный лес чёрных сосен Црна-Пода.
      en: The protected black pine forest of Crna Poda grows nearby.
  tip:
    ru: >-
      Если храм заперт, постучите в жилой корпус. В открытой одежде монахини не
      пустят.
    en: >-
      If the church is locked, knock at the living quarters. The nuns admit only
      those modestly dressed.
