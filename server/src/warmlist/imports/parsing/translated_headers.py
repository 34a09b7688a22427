"""Column headers in the languages that `columns.py` has no patterns for, by contact field."""

# Swedish, Danish and Norwegian, Finnish, Polish, Czech, Turkish, Russian, Japanese, Chinese, Korean
TRANSLATED_HEADERS = {
    "name": "namn, navn, nimi, imię i nazwisko, ad soyad, adı soyadı, фио, полное имя, 氏名, 名前, "
    "姓名, 성명",
    "firstName": "förnamn, fornavn, etunimi, imię, jméno, adı, имя, 名, 名字, 이름",
    "lastName": "efternamn, efternavn, etternavn, sukunimi, nazwisko, příjmení, soyad, soyadı, "
    "фамилия, 姓, 姓氏, 성",
    "email": "e-post, e-postadress, e-postadresse, sähköposti, sähköpostiosoite, adres e-mail, "
    "e-mailová adresa, e-posta, e-posta adresi, почта, эл. почта, электронная почта, "
    "адрес эл. почты, メール, メールアドレス, 電子メール アドレス, 邮箱, 电子邮件, 电子邮件地址, "
    "電子郵件, 이메일, 전자 메일 주소",
    "phone": "puhelin, matkapuhelin, numer telefonu, telefon komórkowy, telefon służbowy, "
    "mobilní telefon, cep telefonu, телефон, мобильный телефон, рабочий телефон, 電話, 電話番号, "
    "携帯電話, 会社電話, 电话, 手机, 手机号, 移动电话, 手機, 전화, 전화번호, 휴대폰",
    "company": "företag, virksomhed, bedrift, yritys, společnost, şirket, компания, организация, "
    "会社, 会社名, 公司, 单位, 회사",
    "title": "befattning, stilling, tehtävä, stanowisko, funkce, unvan, должность, 役職, 职位, "
    "职务, 職稱, 직함",
    "about": "anteckningar, noter, notater, muistiinpanot, notatki, uwagi, poznámky, notlar, "
    "заметки, комментарий, メモ, 備考, 备注, 備註, 메모",
    "city": "stad, kaupunki, miasto, město, şehir, город, 市区町村, 城市, 도시",
    "birthday": "födelsedag, fødselsdag, syntymäpäivä, urodziny, data urodzenia, narozeniny, "
    "doğum günü, день рождения, дата рождения, 誕生日, 生日, 생일",
}
