export const validation = {
  required: 'Fill this in.',
  tooLong: 'That’s too long. Shorten it a little.',
  tooManyMarks: 'One letter has too many accents stacked on it. Type it again.',
  invalid: 'That doesn’t look right. Check it and try again.',
  urlInvalid: 'Enter a secure web address, like https://example.com.',
  emailInvalid: 'Enter an email address, like ana@example.com.',
  passwordTooShort: 'Use at least 8 characters.',
  phoneInvalid:
    'Check the number and add its country code, like +34 612 34 56 78.',
  ibanInvalid:
    'That IBAN isn’t valid. Check it for a missing or mistyped digit.',
  amountInvalid: 'Enter an amount in figures, like 35 or 15.50.',
  amountAmbiguous:
    'That could mean thousands or decimals. Write it like 1250 or 1.25.',
  amountWrongCurrency:
    'That’s a different currency. Enter the amount in the event’s currency.',
  amountNegative: 'The amount can’t be negative.',
  amountTooManyDecimals: 'Use two decimals at most.',
  amountNoDecimals: 'This currency has no decimals. Enter a whole amount.',
  amountTooLarge: 'That amount is too large. Check it for extra digits.',
  depositTooLarge: 'The deposit must be less than the price.',
  dateRequired: 'Choose a date and time.',
  startInPast: 'That time has already passed. Choose a later one.',
  endBeforeStart: 'The end must be after the start.',
  timeZoneInvalid: 'Choose a time zone from the list.',
  needsOption: 'Add at least one option.',
  duplicateOption: 'Two options have the same name. Change one of them.',
  tooManyOptions: 'There are too many options. Remove some.',
  tooManyQuestions: 'There are too many questions. Remove some.',
  tooManyDishes: 'There are too many dishes. Remove some.',
  capacityInvalid:
    'Enter a whole number of places, or leave it empty for no limit.',
  listNameMissing: 'This line has no name. Add one or remove the line.',
  listNameTooLong:
    'This is too long for a name. Put each guest on their own line.',
  listCommaAmbiguous:
    'Is this one person or several? Write “Ana García” for one, or “Ana + Pepe” for two.',
  listNumberAmbiguous:
    'It isn’t clear what the number means. Write companions as “Ana +2”.',
  listNoteAmbiguous:
    'This seems to include a note. Leave only the names, like “Ana + Pepe”.',
  listColumnsAmbiguous:
    'It isn’t clear what each column holds. Add a first row with headings, like Name, Surname and Companions.',
  listCompanionsUnclear:
    'It isn’t clear how many companions there are. Give their names or a number, like “+2”.',
  listQuoteUnclosed:
    'A quotation mark is out of place. Remove it or add the missing one.',
  listTooManyCompanions:
    'That’s too many companions for one guest. Split them over several lines.',
  listTooManyParties:
    'The list is too long to add in one go. Paste this line in a second batch.',
};
